import {
  useJoinRunMutation,
  useLeaveRunMutation,
  type RunDetail,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { useDialogs } from '../common/DialogProvider';

interface ParticipationBarProps {
  run: RunDetail;
}

export function ParticipationBar({ run }: ParticipationBarProps) {
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [joinRun, { isLoading: isJoining }] = useJoinRunMutation();
  const [leaveRun, { isLoading: isLeaving }] = useLeaveRunMutation();

  async function handleLeavePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Leave this run?',
      message: 'Your place opens up for someone else.',
      confirmLabel: 'Leave run',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        leaveRun({ runId: run.id }),
        'You’ve left the run',
      );
    }
  }

  if (
    run.viewerStatus === 'organiser' ||
    run.status === 'past' ||
    run.status === 'cancelled'
  ) {
    return null;
  }
  return (
    <BottomBar>
      {run.viewerStatus === 'participant' ? (
        <Button
          label="Leave run"
          variant="secondary"
          isBusy={isLeaving}
          onPress={handleLeavePress}
        />
      ) : (
        <Button
          label="Join run"
          isDisabled={run.status === 'full'}
          isBusy={isJoining}
          onPress={() =>
            awaitWithFeedback(joinRun({ runId: run.id }), 'You’re going')
          }
        />
      )}
    </BottomBar>
  );
}
