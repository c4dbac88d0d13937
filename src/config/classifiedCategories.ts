import type { ClassifiedCategory } from '../api/generated';
import type { IconName } from '../components/common/Icon';

export const CLASSIFIED_CATEGORIES: Record<
  ClassifiedCategory,
  { label: string; icon: IconName }
> = {
  shoes: { label: 'Shoes', icon: 'shoe-sneaker' },
  clothing: { label: 'Clothing', icon: 'tshirt-crew-outline' },
  electronics: { label: 'Electronics', icon: 'watch' },
  packs: { label: 'Packs', icon: 'bag-personal-outline' },
  accessories: { label: 'Accessories', icon: 'sunglasses' },
  race_entries: { label: 'Race entries', icon: 'ticket-outline' },
  other: { label: 'Other', icon: 'tag-outline' },
};

export const CLASSIFIED_CATEGORY_OPTIONS = (
  Object.keys(CLASSIFIED_CATEGORIES) as ClassifiedCategory[]
).map(value => ({ value, ...CLASSIFIED_CATEGORIES[value] }));
