import { useLeaveGroupMutation, type GroupDetail } from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { useDialogs } from '../common/DialogProvider';
import { OpenDiscoverButton } from '../discover/OpenDiscoverButton';
import { JoinGroupButton } from './JoinGroupButton';

interface MembershipBarProps {
  group: GroupDetail;
}

/** The pinned action of a viewer who is not a member. */
export function MembershipBar({ group }: MembershipBarProps) {
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [leaveGroup, { isLoading }] = useLeaveGroupMutation();
  const status = group.viewerStatus;

  async function handleWithdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Withdraw your request?',
      message:
        'The admins won’t see it any more. You can ask again whenever you like.',
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        leaveGroup({ groupId: group.id }),
        'Request withdrawn',
      );
    }
  }

  if (status === 'member' || status === 'admin') {
    return null;
  }
  return (
    <BottomBar>
      {status === 'none' && <JoinGroupButton group={group} />}
      {status === 'pending' && (
        <Button
          variant="secondary"
          label="Withdraw request"
          isBusy={isLoading}
          onPress={handleWithdraw}
        />
      )}
      {(status === 'rejected' || status === 'banned') && (
        <OpenDiscoverButton
          segment="groups"
          variant="secondary"
          label="Find other groups"
        />
      )}
    </BottomBar>
  );
}
