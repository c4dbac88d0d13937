import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import {
  useCreateEventMutation,
  useUpdateEventMutation,
  type EventInput,
  type RunDetail,
} from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIdempotentCreation } from '../../hooks/useIdempotentCreation';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { ScreenProps } from '../../navigation/types';
import type { Option } from '../common/ChipGroup';
import { FormUrlField } from '../common/FormUrlField';
import { SegmentedControl } from '../common/SegmentedControl';
import { useToast } from '../common/ToastProvider';
import { PublisherRow } from '../organisations/PublisherRow';
import { EffortFields } from './EffortFields';
import { createEventFormSchema, type EventFormValues } from './eventFormValues';
import { createEventCapacityScale } from './numberScales';
import { PlanFormScreen } from './PlanFormScreen';

const TYPE_OPTIONS: Option<EventInput['type']>[] = [
  { value: 'race', label: 'Race' },
  { value: 'event', label: 'Event' },
];

interface EventFormProps {
  organisationId: string;
  initialValues: EventFormValues;
  /** undefined for a new race or event. */
  editedEvent?: RunDetail;
  /** A route to load into the form. */
  routeId: string | undefined;
}

export function EventForm({
  organisationId,
  initialValues,
  editedEvent,
  routeId,
}: EventFormProps) {
  const navigation = useNavigation<ScreenProps<'PlanRun'>['navigation']>();
  const units = useUnitFormat();
  const showToast = useToast();
  const [createEvent, creation] = useCreateEventMutation();
  const [updateEvent, update] = useUpdateEventMutation();
  const createEventOnce = useIdempotentCreation({
    create: (input: EventInput, idempotencyKey) =>
      createEvent({
        eventCreation: { ...input, organisationId, idempotencyKey },
      }),
    update: (event: RunDetail, eventInput) =>
      updateEvent({ runId: event.id, eventInput }),
  });
  const participantCount = editedEvent?.participantCount ?? 0;
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(units, participantCount)),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const type = form.watch('type');

  async function publishEvent(input: EventInput): Promise<void> {
    const event = await createEventOnce(input);
    if (event) {
      markSaved();
      navigation.replace('RunDetail', { runId: event.id });
      showToast(`Your ${input.type} is published`);
    }
  }

  async function saveEvent(
    runId: string,
    eventInput: EventInput,
  ): Promise<void> {
    const { error } = await updateEvent({ runId, eventInput });
    if (!error) {
      markSaved();
      navigation.goBack();
      showToast('Changes saved');
    }
  }

  return (
    <FormProvider {...form}>
      <PlanFormScreen
        title={editedEvent ? `Edit ${type}` : `New ${type}`}
        submitLabel={editedEvent ? 'Save changes' : `Publish ${type}`}
        onSubmit={form.handleSubmit(input =>
          editedEvent ? saveEvent(editedEvent.id, input) : publishEvent(input),
        )}
        isSubmitting={creation.isLoading || update.isLoading}
        error={creation.error ?? update.error}
        titlePlaceholder={type === 'race' ? 'Harbour 10K' : 'Open club evening'}
        routeId={routeId}
        isEditing={editedEvent !== undefined}
        leadingFields={
          <>
            {!editedEvent && <PublisherRow organisationId={organisationId} />}
            <Controller
              control={form.control}
              name="type"
              render={({ field }) => (
                <SegmentedControl
                  label="Type"
                  options={TYPE_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        }
      >
        <EffortFields
          capacityScale={createEventCapacityScale(participantCount)}
          capacityPlaceholder="Any"
        />
        <FormUrlField
          control={form.control}
          name="registrationUrl"
          label="Registration link (optional)"
          placeholder="example.com/entry"
        />
      </PlanFormScreen>
    </FormProvider>
  );
}
