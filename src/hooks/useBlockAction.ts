import { useBlockUserMutation, type UserReference } from '../api/generated';
import {
  useDialogs,
  type MenuAction,
} from '../components/common/DialogProvider';
import { useRequestFeedback } from './useRequestFeedback';

type BlockTarget = Pick<UserReference, 'id' | 'displayName'>;
type BuildBlockAction = (
  user: BlockTarget,
  onBlocked?: () => void,
) => MenuAction;

/** Returns a function that builds the menu action that blocks user after a confirmation. */
export function useBlockAction(): BuildBlockAction {
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [blockUser] = useBlockUserMutation();

  async function confirmAndBlock(user: BlockTarget): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see each other’s profile, runs, posts or messages. You stop following each other, and lose your places on each other’s own runs. We don’t tell them that you blocked them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      awaitWithFeedback(
        blockUser({ userId: user.id }),
        `${user.displayName} is blocked`,
      )
    );
  }

  return (user, onBlocked) => ({
    label: `Block ${user.displayName}`,
    icon: 'account-cancel-outline',
    isDestructive: true,
    async onPress() {
      if (await confirmAndBlock(user)) {
        onBlocked?.();
      }
    },
  });
}
