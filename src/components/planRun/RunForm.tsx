import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import type { RunDetail } from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { parseWallTime } from '../../utils/dates';
import { SwitchRow } from '../common/SwitchRow';
import { SeriesScopeField } from '../runs/SeriesScopeField';
import { AudienceFields } from './AudienceFields';
import { EffortFields } from './EffortFields';
import { createRunFormSchema, type RunFormValues } from './formValues';
import { createCapacityScale } from './numberScales';
import { PlanFormScreen } from './PlanFormScreen';
import { useRunSubmission } from './useRunSubmission';

const SCOPE_HINTS = {
  this: 'The other weeks stay as they are.',
  this_and_following:
    'Later weeks get these details, on this weekday and time.',
};

interface RunFormProps {
  initialValues: RunFormValues;
  /** undefined for a new run. */
  editedRun?: RunDetail;
  /** A route to load into the form. */
  routeId: string | undefined;
}

export function RunForm({ initialValues, editedRun, routeId }: RunFormProps) {
  const units = useUnitFormat();
  const participantCount = editedRun?.participantCount ?? 1;
  const isSeries = editedRun !== undefined && editedRun.seriesWeekday !== null;
  const form = useForm({
    resolver: zodResolver(createRunFormSchema(units, participantCount)),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const { submitRun, isSubmitting, error } = useRunSubmission(
    editedRun,
    markSaved,
  );
  const date = form.watch('date');
  const weekday = date ? parseWallTime(date).format('dddd') : 'week';

  return (
    <FormProvider {...form}>
      <PlanFormScreen
        title={editedRun ? 'Edit run' : 'Plan run'}
        submitLabel={editedRun ? 'Save changes' : 'Publish run'}
        onSubmit={form.handleSubmit(submitRun)}
        isSubmitting={isSubmitting}
        error={error}
        titlePlaceholder="Easy evening loop"
        routeId={routeId}
        isEditing={editedRun !== undefined}
        leadingFields={
          isSeries && (
            <Controller
              control={control}
              name="scope"
              render={({ field }) => (
                <SeriesScopeField
                  label="Runs to change"
                  hints={SCOPE_HINTS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )
        }
        trailingFields={
          !editedRun && (
            <Controller
              control={control}
              name="isWeekly"
              render={({ field }) => (
                <SwitchRow
                  icon="repeat"
                  title="Repeat weekly"
                  subtitle={`Every ${weekday}, planned eight weeks ahead`}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )
        }
      >
        <EffortFields capacityScale={createCapacityScale(participantCount)} />
        <AudienceFields isSeries={isSeries} />
      </PlanFormScreen>
    </FormProvider>
  );
}
