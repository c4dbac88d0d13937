import type { RunFilterName } from '../../api/generated';
import type { RunFilters } from '../../store/runFiltersSlice';

const FIELDS_BY_FILTER: Record<RunFilterName, (keyof RunFilters)[]> = {
  dates: ['datePreset', 'fromDate', 'toDate'],
  weekdays: ['weekdays'],
  times_of_day: ['timesOfDay'],
  activities: ['activities'],
  levels: ['levels'],
  types: ['types'],
  pace: ['minPaceSecPerKm', 'maxPaceSecPerKm'],
  distance: ['minDistanceM', 'maxDistanceM'],
  remaining_capacity: ['hasRemainingCapacity'],
  own_groups: ['isFromOwnGroups'],
};

const FILTER_NAMES = Object.keys(FIELDS_BY_FILTER) as RunFilterName[];

function isActiveValue(value: RunFilters[keyof RunFilters]): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/** Applies changes and drops the filters that are off, so equal searches share a cache key. */
export function updateFilters(
  filters: RunFilters,
  changes: RunFilters,
): RunFilters {
  const entries = Object.entries({ ...filters, ...changes });
  return Object.fromEntries(
    entries.filter(([, value]) => isActiveValue(value)),
  );
}

export function removeFilters(
  filters: RunFilters,
  names: RunFilterName[],
): RunFilters {
  const fields = names.flatMap(name => FIELDS_BY_FILTER[name]);
  return updateFilters(
    filters,
    Object.fromEntries(fields.map(field => [field, undefined])),
  );
}

export function listActiveFilters(filters: RunFilters): RunFilterName[] {
  return FILTER_NAMES.filter(name =>
    FIELDS_BY_FILTER[name].some(field => isActiveValue(filters[field])),
  );
}
