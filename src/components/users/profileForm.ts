import { z } from 'zod';
import type { Activity, ProfileInput, TownSummary } from '../../api/generated';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 300;

export const profileFormSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .min(1, 'Enter the name other runners will see.'),
    bio: z.string().trim(),
    homeTown: z
      .custom<TownSummary | null>()
      .pipe(
        z.custom<TownSummary>(town => town !== null, 'Choose your home town.'),
      ),
    activities: z
      .array(z.custom<Activity>())
      .min(1, 'Choose at least one activity.'),
    level: z
      .number()
      .nullable()
      .pipe(z.number('Choose the level closest to yours.')),
    isDiscoverable: z.boolean(),
  })
  .transform(({ homeTown, ...fields }): ProfileInput => ({
    ...fields,
    homeTownId: homeTown.id,
  }));

export type ProfileFormValues = z.input<typeof profileFormSchema>;
