import { z } from 'zod';
import type {
  Activity,
  OrganisationInput,
  OrganisationKind,
  OrganisationPosition,
  TownSummary,
} from '../../api/generated';
import { computeDistanceM } from '../../utils/routeMetrics';
import { optionalHttpsUrlSchema } from '../../utils/webLinks';

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_DISTANCE_FROM_TOWN_M = 50_000;

export const organisationFormSchema = z
  .object({
    kind: z.custom<OrganisationKind>(),
    name: z.string().trim().min(1, 'Enter the name runners know you by.'),
    description: z.string().trim(),
    activities: z
      .array(z.custom<Activity>())
      .min(1, 'Choose at least one activity.'),
    town: z
      .custom<TownSummary | null>()
      .pipe(z.custom<TownSummary>(town => town !== null, 'Choose your town.')),
    position: z.custom<OrganisationPosition | null>(),
    websiteUrl: optionalHttpsUrlSchema,
  })
  .refine(
    ({ town, position }) =>
      position === null ||
      computeDistanceM(town, position) <= MAX_DISTANCE_FROM_TOWN_M,
    {
      path: ['position'],
      message: 'This pin is far from your town. Move it or change the town.',
    },
  )
  .transform(({ town, ...fields }): OrganisationInput => ({
    ...fields,
    townId: town.id,
  }));

export type OrganisationFormValues = z.input<typeof organisationFormSchema>;
