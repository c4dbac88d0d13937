import type { DiscoverSegment } from '../../api/generated';
import type { IconName } from '../common/Icon';

interface SegmentDescription {
  label: string;
  singular: string;
  plural: string;
  icon: IconName;
  hasLevel: boolean;
}

export const SEGMENTS: Record<DiscoverSegment, SegmentDescription> = {
  runners: {
    label: 'Runners',
    singular: 'runner',
    plural: 'runners',
    icon: 'run',
    hasLevel: true,
  },
  groups: {
    label: 'Groups',
    singular: 'group',
    plural: 'groups',
    icon: 'account-group',
    hasLevel: true,
  },
  clubs: {
    label: 'Clubs',
    singular: 'club',
    plural: 'clubs',
    icon: 'shield-star-outline',
    hasLevel: false,
  },
  coaches: {
    label: 'Coaches',
    singular: 'coach',
    plural: 'coaches',
    icon: 'whistle-outline',
    hasLevel: false,
  },
  shops: {
    label: 'Shops',
    singular: 'shop',
    plural: 'shops',
    icon: 'storefront-outline',
    hasLevel: false,
  },
};

export const SEGMENT_OPTIONS = (Object.keys(SEGMENTS) as DiscoverSegment[]).map(
  value => ({ value, label: SEGMENTS[value].label }),
);
