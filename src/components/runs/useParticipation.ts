import {
  generatedApi,
  useJoinRunMutation,
  useJoinWaitlistMutation,
  useLeaveRunMutation,
  useLeaveWaitlistMutation,
  type RunDetail,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs } from '../common/DialogProvider';
import type { IconName } from '../common/Icon';
import {
  getParticipationAction,
  isRunUpcoming,
  type ParticipationAction,
} from './runStatus';
import { getRunNoun } from './runText';

interface ParticipationControl {
  label: string;
  icon: IconName;
  isLeaving: boolean;
  onPress(): Promise<unknown>;
}

interface Participation {
  /** null if the viewer can neither join nor leave. */
  control: ParticipationControl | null;
  isBusy: boolean;
}

/** Returns the control that joins or leaves the run or its waitlist. Leaving asks first. */
export function useParticipation(run: RunDetail): Participation {
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [joinRun, joinRunState] = useJoinRunMutation();
  const [leaveRun, leaveRunState] = useLeaveRunMutation();
  const [joinWaitlist, joinWaitlistState] = useJoinWaitlistMutation();
  const [leaveWaitlist, leaveWaitlistState] = useLeaveWaitlistMutation();
  const runId = run.id;
  const runState = generatedApi.endpoints.getRun.useQueryState({ runId });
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

  const controls: Record<ParticipationAction, ParticipationControl> = {
    joinRun: {
      label: `Join ${noun}`,
      icon: 'account-plus-outline',
      isLeaving: false,
      onPress: () => awaitWithFeedback(joinRun({ runId }), 'You’re going'),
    },
    joinWaitlist: {
      label: 'Join waitlist',
      icon: 'timer-sand',
      isLeaving: false,
      // No toast: the server admits the viewer at once if capacity has just become free.
      onPress: () => awaitWithFeedback(joinWaitlist({ runId })),
    },
    leaveRun: {
      label: `Leave ${noun}`,
      icon: 'account-minus-outline',
      isLeaving: true,
      onPress: async () =>
        (await confirmLeaving(
          `Leave this ${noun}?`,
          run.waitlistCount > 0 && isRunUpcoming(run)
            ? 'Your place goes to the first runner on the waitlist.'
            : 'Your place opens up for someone else.',
          `Leave ${noun}`,
        )) && awaitWithFeedback(leaveRun({ runId }), `You’ve left the ${noun}`),
    },
    leaveWaitlist: {
      label: 'Leave waitlist',
      icon: 'account-minus-outline',
      isLeaving: true,
      onPress: async () =>
        (await confirmLeaving(
          'Leave the waitlist?',
          'If you join again, you start at the back.',
          'Leave waitlist',
        )) &&
        awaitWithFeedback(leaveWaitlist({ runId }), 'You’ve left the waitlist'),
    },
  };

  const mutationStates = [
    joinRunState,
    leaveRunState,
    joinWaitlistState,
    leaveWaitlistState,
  ];
  // Until the refetch after a mutation ends, run still offers the action that was just taken.
  const isRunOutdated =
    runState.isFetching &&
    mutationStates.some(
      state =>
        state.isSuccess &&
        state.fulfilledTimeStamp >= (runState.fulfilledTimeStamp ?? 0),
    );
  const action = getParticipationAction(run);
  return {
    control: action && controls[action],
    isBusy: isRunOutdated || mutationStates.some(state => state.isLoading),
  };
}
