import { z } from 'zod';
import type {
  ClassifiedCategory,
  Currency,
  TownSummary,
} from '../../api/generated';
import { parsePriceCents } from '../../utils/prices';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;
const MAX_PRICE_CENTS = 100_000_000;

function buildRequiredChoice<Value>(message: string) {
  return z
    .custom<Value | null>()
    .pipe(z.custom<Value>(value => value !== null, message));
}

export const classifiedAdFormSchema = z
  .object({
    title: z.string().trim().min(1, 'Say what you’re selling.'),
    category: buildRequiredChoice<ClassifiedCategory>('Choose a category.'),
    description: z.string().trim(),
    price: z
      .string()
      .trim()
      .min(1, 'Enter a price, or 0 if it’s free.')
      .transform(parsePriceCents)
      .pipe(
        z
          .number('Enter only the amount, like 49.90 or 1200.')
          .max(MAX_PRICE_CENTS, 'The highest price is 1,000,000.'),
      ),
    currency: z.custom<Currency>(),
    town: buildRequiredChoice<Pick<TownSummary, 'id' | 'name'>>(
      'Choose the town it’s in.',
    ),
  })
  .transform(({ price, town, ...fields }) => ({
    ...fields,
    priceCents: price,
    townId: town.id,
  }));

export type ClassifiedAdFormValues = z.input<typeof classifiedAdFormSchema>;
