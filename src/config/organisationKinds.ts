import type { OrganisationKind } from '../api/generated';
import type { IconName } from '../components/common/Icon';

export const ORGANISATION_KINDS: Record<
  OrganisationKind,
  { label: string; icon: IconName }
> = {
  club: { label: 'Club', icon: 'shield-star-outline' },
  coach: { label: 'Coach', icon: 'whistle-outline' },
  shop: { label: 'Shop', icon: 'storefront-outline' },
  organiser: { label: 'Organiser', icon: 'flag-checkered' },
  association: { label: 'Association', icon: 'hand-heart-outline' },
};
