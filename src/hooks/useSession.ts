import { useSignOutMutation } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionEnded } from '../store/sessionSlice';

interface Session {
  /** null while signed out. */
  userId: string | null;
  signOut: () => void;
}

export function useSession(): Session {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.grant?.userId ?? null);
  const [revokeSession] = useSignOutMutation();

  async function signOut(): Promise<void> {
    // The device signs out even if the request fails; the token is then deleted unrevoked.
    await revokeSession();
    dispatch(sessionEnded('signedOut'));
  }

  return { userId, signOut };
}
