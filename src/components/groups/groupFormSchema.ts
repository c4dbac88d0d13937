import { z } from 'zod';
import type { Activity, GroupInput, TownSummary } from '../../api/generated';

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_QUESTION_LENGTH = 150;

type GroupTown = Pick<TownSummary, 'id' | 'name'>;

export const groupFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Give the group a name.'),
    description: z.string().trim(),
    town: z
      .custom<GroupTown | null>()
      .pipe(
        z.custom<GroupTown>(
          town => town !== null,
          'Choose the town you run in.',
        ),
      ),
    activity: z.custom<Activity>(),
    level: z.number(),
    requiresApproval: z.boolean(),
    joinQuestion: z.string().trim(),
  })
  .transform(({ town, ...fields }): GroupInput => ({
    ...fields,
    townId: town.id,
  }));

export type GroupFormValues = z.input<typeof groupFormSchema>;
