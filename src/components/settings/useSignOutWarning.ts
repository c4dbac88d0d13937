import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';

/** Returns the sentence that tells the user what signing out removes from this phone. */
export function useSignOutWarning(): string {
  const unsentCount = useAppSelector(state => state.sendQueue.items.length);
  if (unsentCount === 0) {
    return 'Saved lists are removed from this phone.';
  }
  const unsentItems = formatCount(
    unsentCount,
    'unsent message or comment',
    'unsent messages or comments',
  );
  return `Saved lists and ${unsentItems} are removed from this phone.`;
}
