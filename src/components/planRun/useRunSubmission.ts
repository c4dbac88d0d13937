import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import {
  useCreateRunMutation,
  useUpdateRunMutation,
  type RunDetail,
} from '../../api/generated';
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
  const [idempotencyKey] = useState(() => nanoid());
  const [sentInputs] = useState(() => new Set<string>());
  const [createRun, creation] = useCreateRunMutation();
  const [updateRun, update] = useUpdateRunMutation();

  async function publishRun(values: RunFormOutput): Promise<void> {
    const input = buildRunInput(values, units);
    sentInputs.add(JSON.stringify(input));
    const { data: run } = await createRun({
      runCreation: { ...input, idempotencyKey, isWeekly: values.isWeekly },
    });
    if (!run) {
      return;
    }
    // If an earlier request lost only its response, run has that request's values.
    if (sentInputs.size > 1) {
      const { error } = await updateRun({
        runId: run.id,
        runUpdate: {
          ...input,
          scope: 'this_and_following',
          isRemovalConfirmed: true,
        },
      });
      if (error) {
        return;
      }
    }
    onSaved();
    navigation.replace('RunDetail', { runId: run.id });
    const isWeekly = run.seriesWeekday !== null;
    if (isWeekly === values.isWeekly) {
      showToast(
        isWeekly ? 'Your weekly run is published' : 'Your run is published',
      );
    } else {
      showToast(
        `It was already published as a ${isWeekly ? 'weekly' : 'single'} run.`,
        'error',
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
