import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import {
  useCancelRunMutation,
  type RunDetail,
  type SeriesScope,
} from '../../api/generated';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';
import { getRunNoun } from './runText';
import { SeriesScopeField } from './SeriesScopeField';

const MAX_REASON_LENGTH = 300;
const SCOPE_HINTS = {
  this: 'The other weeks go ahead as planned.',
  this_and_following: 'The series ends, and no more weeks are added.',
};

const cancellationSchema = z.object({
  reason: z.string().trim().min(1, 'Tell the runners why it’s cancelled.'),
  scope: z.custom<SeriesScope>(),
});

interface CancelRunSheetProps {
  run: RunDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function CancelRunSheet({
  run,
  isVisible,
  onClose,
}: CancelRunSheetProps) {
  const showToast = useToast();
  const [cancelRun, { isLoading, error }] = useCancelRunMutation();
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '', scope: 'this' as SeriesScope },
  });
  const noun = getRunNoun(run);
  const isSingleRun = watch('scope') === 'this';

  const submitCancellation = handleSubmit(async runCancellation => {
    const result = await cancelRun({ runId: run.id, runCancellation });
    if (!result.error) {
      onClose();
      showToast(isSingleRun ? `The ${noun} is cancelled` : 'Runs cancelled');
    }
  });

  return (
    <Sheet
      title={`Cancel this ${noun}?`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={isSingleRun ? `Cancel ${noun}` : 'Cancel runs'}
            variant="destructive"
            isBusy={isLoading}
            onPress={submitCancellation}
          />
          <Button
            label={`Keep ${noun}`}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        Everyone going or waiting is told, with your reason. This can’t be
        undone.
      </AppText>
      {run.seriesWeekday !== null && (
        <Controller
          control={control}
          name="scope"
          render={({ field }) => (
            <SeriesScopeField
              label="Runs to cancel"
              hints={SCOPE_HINTS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Ice on the paths"
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
