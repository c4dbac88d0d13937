import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import type { RunDetail } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { parseWallTime } from '../../utils/dates';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { SwitchRow } from '../common/SwitchRow';
import { RouteField } from '../routes/RouteField';
import { useRoutePrefill } from '../routes/useRoutePrefill';
import { SeriesScopeField } from '../runs/SeriesScopeField';
import { AudienceFields } from './AudienceFields';
import { EffortFields } from './EffortFields';
import { MeetingPointField } from './MeetingPointField';
import {
  applyRoute,
  createRunFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type RunFormValues,
} from './formValues';
import { StartFields } from './StartFields';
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
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const { submitRun, isSubmitting, error } = useRunSubmission(
    editedRun,
    markSaved,
  );
  const hasOwnActivity =
    editedRun !== undefined || formState.dirtyFields.activity;
  const isRouteLoading = useRoutePrefill(routeId, route => {
    const values = form.getValues();
    const activity = hasOwnActivity ? values.activity : route.activity;
    form.reset(
      { ...applyRoute(values, route, units), activity },
      { keepDefaultValues: true },
    );
  });
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const date = form.watch('date');
  const weekday = date ? parseWallTime(date).format('dddd') : 'week';

  return (
    <FormProvider {...form}>
      <FormScreen
        isModal
        title={editedRun ? 'Edit run' : 'Plan run'}
        submitLabel={editedRun ? 'Save changes' : 'Publish run'}
        onSubmit={form.handleSubmit(submitRun)}
        isSubmitting={isSubmitting || isRouteLoading}
        error={hasFieldErrors ? 'Check the marked fields above.' : error}
      >
        {isSeries && (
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
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Easy evening loop"
          maxLength={MAX_TITLE_LENGTH}
        />
        <Controller
          control={control}
          name="route"
          render={({ field }) => (
            <RouteField
              value={field.value?.snapshot ?? null}
              isLoading={isRouteLoading}
              onRemove={() => field.onChange(null)}
            />
          )}
        />
        <StartFields />
        <MeetingPointField />
        <EffortFields participantCount={participantCount} />
        <AudienceFields isSeries={isSeries} />
        <Controller
          control={control}
          name="activity"
          render={({ field }) => (
            <Field label="Activity">
              <ChipGroup
                options={ACTIVITY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What to expect, and what to bring"
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        {!editedRun && (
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
        )}
      </FormScreen>
    </FormProvider>
  );
}
