import {
  useJoinRunMutation,
  useJoinWaitlistMutation,
  useLeaveRunMutation,
  useLeaveWaitlistMutation,
  type RunDetail,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs } from '../common/DialogProvider';
import { getRunNoun } from './runText';

interface Participation {
  isBusy: boolean;
  joinRun(): Promise<unknown>;
  leaveRun(): Promise<unknown>;
  joinWaitlist(): Promise<unknown>;
  leaveWaitlist(): Promise<unknown>;
}

/** Returns the viewer's actions on the run. Leaving asks first, and each outcome is a toast. */
export function useParticipation(run: RunDetail): Participation {
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [joinRun, joinRunState] = useJoinRunMutation();
  const [leaveRun, leaveRunState] = useLeaveRunMutation();
  const [joinWaitlist, joinWaitlistState] = useJoinWaitlistMutation();
  const [leaveWaitlist, leaveWaitlistState] = useLeaveWaitlistMutation();
  const runId = run.id;
  const noun = getRunNoun(run);

  function confirmLeaving(
    title: string,
    message: string,
    confirmLabel: string,
  ): Promise<boolean> {
    return confirm({
      title,
      message,
      confirmLabel,
      cancelLabel: 'Stay',
      isDestructive: true,
    });
  }

  return {
    isBusy: [
      joinRunState,
      leaveRunState,
      joinWaitlistState,
      leaveWaitlistState,
    ].some(state => state.isLoading),
    joinRun: () => awaitWithFeedback(joinRun({ runId }), 'You’re going'),
    // No toast: the server admits the viewer at once if a place has just become free.
    joinWaitlist: () => awaitWithFeedback(joinWaitlist({ runId })),
    leaveRun: async () =>
      (await confirmLeaving(
        `Leave this ${noun}?`,
        run.waitlistCount > 0
          ? 'Your place goes to the first runner on the waitlist.'
          : 'Your place opens up for someone else.',
        `Leave ${noun}`,
      )) && awaitWithFeedback(leaveRun({ runId }), `You’ve left the ${noun}`),
    leaveWaitlist: async () =>
      (await confirmLeaving(
        'Leave the waitlist?',
        'If you join again, you start at the back.',
        'Leave waitlist',
      )) &&
      awaitWithFeedback(leaveWaitlist({ runId }), 'You’ve left the waitlist'),
  };
}
