import { useNavigation } from '@react-navigation/native';
import {
  useCreateRunMutation,
  useUpdateRunMutation,
  type RunCreation,
  type RunDetail,
} from '../../api/generated';
import { useIdempotentCreation } from '../../hooks/useIdempotentCreation';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { ScreenProps } from '../../navigation/types';
import { useDialogs } from '../common/DialogProvider';
import { useToast } from '../common/ToastProvider';
import { buildRunInput, type RunFormOutput } from './formValues';

interface RunSubmission {
  submitRun(values: RunFormOutput): Promise<void>;
  isSubmitting: boolean;
  error: unknown;
}

/** Creates a run or updates editedRun. On success it calls onSaved and leaves the screen. */
export function useRunSubmission(
  editedRun: RunDetail | undefined,
  onSaved: () => void,
): RunSubmission {
  const navigation = useNavigation<ScreenProps<'PlanRun'>['navigation']>();
  const units = useUnitFormat();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const [createRun, creation] = useCreateRunMutation();
  const [updateRun, update] = useUpdateRunMutation();
  const createRunOnce = useIdempotentCreation({
    create: (input: Omit<RunCreation, 'idempotencyKey'>, idempotencyKey) =>
      createRun({ runCreation: { ...input, idempotencyKey } }),
    update: (run: RunDetail, input) =>
      updateRun({
        runId: run.id,
        runUpdate: {
          ...input,
          scope: 'this_and_following',
          isRemovalConfirmed: true,
        },
      }),
  });

  async function publishRun(values: RunFormOutput): Promise<void> {
    const { isWeekly } = values;
    const run = await createRunOnce({
      ...buildRunInput(values, units),
      isWeekly,
    });
    if (run) {
      onSaved();
      navigation.replace('RunDetail', { runId: run.id });
      showToast(
        isWeekly ? 'Your weekly run is published' : 'Your run is published',
      );
    }
  }

  function confirmRemoval(run: RunDetail): Promise<boolean> {
    const affectedRuns =
      run.seriesWeekday === null
        ? 'this run'
        : 'every upcoming run of the series';
    return confirm({
      title: 'Make it members only?',
      message: `Runners who aren’t members of the group lose their place on ${affectedRuns}, and are told.`,
      confirmLabel: 'Make members only',
      isDestructive: true,
    });
  }

  async function saveRun(run: RunDetail, values: RunFormOutput): Promise<void> {
    const removesNonMembers =
      values.isMembersOnly &&
      (!run.isMembersOnly || values.groupId !== run.group?.id);
    if (removesNonMembers && !(await confirmRemoval(run))) {
      return;
    }
    const { error } = await updateRun({
      runId: run.id,
      runUpdate: {
        ...buildRunInput(values, units),
        scope: values.scope,
        isRemovalConfirmed: removesNonMembers,
      },
    });
    if (!error) {
      onSaved();
      navigation.goBack();
      showToast('Changes saved');
    }
  }

  return {
    submitRun: values =>
      editedRun ? saveRun(editedRun, values) : publishRun(values),
    isSubmitting: creation.isLoading || update.isLoading,
    error: creation.error ?? update.error,
  };
}
