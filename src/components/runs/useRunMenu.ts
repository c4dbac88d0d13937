import { useNavigation } from '@react-navigation/native';
import {
  useTakeOverRunMutation,
  type RunDetail,
  type SeriesScope,
} from '../../api/generated';
import { useReportAction } from '../../hooks/useReportAction';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs, type MenuAction } from '../common/DialogProvider';
import { isRunOpen, isRunUpcoming } from './runStatus';
import { getRunNoun } from './runText';
import { useParticipation } from './useParticipation';
import { useRunSharing } from './useRunSharing';

/** Returns the function that opens the menu of what the viewer can do with the run. */
export function useRunMenu(
  run: RunDetail,
  onCancelPress: () => void,
): () => void {
  const navigation = useNavigation();
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const { addToCalendar, openDirections } = useRunSharing(run);
  const [takeOverRun] = useTakeOverRunMutation();
  const { control } = useParticipation(run);
  const buildReportAction = useReportAction();
  const { id: runId, organisation } = run;
  const noun = getRunNoun(run);

  async function confirmTakeover(scope: SeriesScope): Promise<void> {
    const isConfirmed = await confirm({
      title:
        scope === 'this'
          ? 'Take over this run?'
          : 'Take over this and the following runs?',
      message: `You become the organiser instead of ${run.organiser?.displayName ?? 'the current one'} and take a place. If a run is full, you get theirs.`,
      confirmLabel: 'Take over',
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        takeOverRun({ runId, runTakeover: { scope } }),
        'You’re now the organiser',
      );
    }
  }

  const actions: (MenuAction | false)[] = [
    run.canManage &&
      isRunUpcoming(run) && {
        label: `Edit ${noun}`,
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('PlanRun', { editedRunId: runId }),
      },
    run.canManage && {
      label: 'Duplicate',
      description: `Plan a new ${noun} with these details`,
      icon: 'content-copy',
      onPress: () => navigation.navigate('PlanRun', { duplicatedRunId: runId }),
    },
    run.canManage &&
      organisation !== null &&
      isRunUpcoming(run) && {
        label: 'Promote',
        icon: 'bullhorn-outline',
        onPress: () =>
          navigation.navigate('Promote', { organisationId: organisation.id }),
      },
    // A manager's primary button edits the race or event, so they join and leave here.
    run.canManage &&
      control !== null && {
        label: control.label,
        icon: control.icon,
        onPress: control.onPress,
      },
    run.canTakeOver && {
      label: 'Take over as organiser',
      icon: 'account-switch-outline',
      onPress: () => confirmTakeover('this'),
    },
    run.canTakeOver &&
      run.seriesWeekday !== null && {
        label: 'Take over the series',
        description: 'This run and the following ones',
        icon: 'repeat',
        onPress: () => confirmTakeover('this_and_following'),
      },
    {
      label:
        run.canManage && isRunOpen(run)
          ? 'Manage participants'
          : 'Participants',
      icon: 'account-multiple-outline',
      onPress: () => navigation.navigate('Participants', { runId }),
    },
    isRunOpen(run) && {
      label: 'Add to calendar',
      icon: 'calendar-plus-outline',
      onPress: addToCalendar,
    },
    { label: 'Directions', icon: 'directions', onPress: openDirections },
    run.canManage &&
      isRunOpen(run) && {
        label: `Cancel ${noun}`,
        icon: 'calendar-remove-outline',
        isDestructive: true,
        onPress: onCancelPress,
      },
    !run.canManage && buildReportAction('run', runId),
  ];
  return () => showMenu(run.title, actions);
}
