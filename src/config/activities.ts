import type { Activity } from '../api/generated';
import type { IconName } from '../components/common/Icon';

export const ACTIVITIES: Record<Activity, { label: string; icon: IconName }> = {
  road: { label: 'Road', icon: 'road-variant' },
  trail: { label: 'Trail', icon: 'image-filter-hdr' },
  nordic_walking: { label: 'Nordic walking', icon: 'walk' },
  hiking: { label: 'Hiking', icon: 'hiking' },
  track: { label: 'Track', icon: 'stadium-variant' },
  other: { label: 'Other', icon: 'run' },
};

export const ACTIVITY_OPTIONS = (Object.keys(ACTIVITIES) as Activity[]).map(
  value => ({
    value,
    ...ACTIVITIES[value],
  }),
);
