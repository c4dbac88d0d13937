import { z } from 'zod';
import type {
  EventInput,
  OrganisationDetail,
  RunDetail,
} from '../../api/generated';
import type { UnitFormat } from '../../utils/units';
import { optionalHttpsUrlSchema } from '../../utils/webLinks';
import {
  buildNewRunValues,
  buildPlanInput,
  buildRunValues,
  createCapacitySchema,
  createRunFormSchema,
} from './formValues';
import { createEventCapacityScale } from './numberScales';

const DEFAULT_LEVEL = 3;

export function createEventFormSchema(
  units: UnitFormat,
  participantCount: number,
) {
  const capacitySchema = createCapacitySchema(
    createEventCapacityScale(participantCount),
  );
  return createRunFormSchema(units, participantCount)
    .extend({
      type: z.custom<EventInput['type']>(),
      title: z.string().trim().min(1, 'Give it a title.'),
      capacity: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(capacitySchema.nullable()),
      registrationUrl: optionalHttpsUrlSchema,
    })
    .transform((values): EventInput => ({
      ...buildPlanInput(values, units),
      type: values.type,
      capacity: values.capacity,
      registrationUrl: values.registrationUrl,
    }));
}

export type EventFormValues = z.input<ReturnType<typeof createEventFormSchema>>;

export function buildNewEventValues({
  activities,
}: OrganisationDetail): EventFormValues {
  return {
    ...buildNewRunValues({ activities, level: DEFAULT_LEVEL }),
    type: 'race',
    capacity: '',
    registrationUrl: '',
  };
}

export function buildEventValues(
  event: RunDetail,
  units: UnitFormat,
): EventFormValues {
  return {
    ...buildRunValues(event, units),
    type: event.type === 'race' ? 'race' : 'event',
    registrationUrl: event.registrationUrl ?? '',
  };
}
