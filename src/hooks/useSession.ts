import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionEnded } from '../store/sessionSlice';

interface Session {
  /** null while signed out. */
  userId: string | null;
  /** Signs out at once, also offline. A store listener revokes the token on the server. */
  signOut: () => void;
}

export function useSession(): Session {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.grant?.userId ?? null);
  return { userId, signOut: () => dispatch(sessionEnded('signedOut')) };
}
