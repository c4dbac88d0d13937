import type { Activity } from '../../api/generated';

export interface DiscoverFilters {
  activities: Activity[];
  levels: number[];
}

export const NO_FILTERS: DiscoverFilters = { activities: [], levels: [] };

export function countFilters({ activities, levels }: DiscoverFilters): number {
  return Number(activities.length > 0) + Number(levels.length > 0);
}
