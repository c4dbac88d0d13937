import type { RunCount, RunFilterName } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { LEVEL_OPTIONS } from '../../config/levels';
import type { RunFilters } from '../../store/runFiltersSlice';
import { parseWallTime } from '../../utils/dates';
import { formatSelection } from '../../utils/selection';
import { formatCount } from '../../utils/text';
import { formatMinutesAndSeconds, type UnitFormat } from '../../utils/units';
import {
  DATE_PRESET_OPTIONS,
  RUN_TYPE_OPTIONS,
  TIME_OF_DAY_OPTIONS,
  WEEKDAY_OPTIONS,
} from './filterOptions';

const PACE_PRECISION_SEC = 5;

export const FILTER_TITLES: Record<RunFilterName, string> = {
  dates: 'When',
  weekdays: 'Day of the week',
  times_of_day: 'Time of day',
  activities: 'Activity',
  levels: 'Level',
  types: 'Type',
  pace: 'Pace',
  distance: 'Length',
  remaining_capacity: 'Has places left',
  own_groups: 'My groups',
};

function formatDates({ datePreset, fromDate, toDate }: RunFilters): string {
  const [from, to] = [fromDate, toDate].map(
    date => date && parseWallTime(date).format('D MMM'),
  );
  if (datePreset) {
    return formatSelection(DATE_PRESET_OPTIONS, [datePreset]);
  }
  if (from && to) {
    return fromDate === toDate ? from : `${from} – ${to}`;
  }
  if (from) {
    return `From ${from}`;
  }
  return to ? `Until ${to}` : '';
}

function formatPaceRange(filters: RunFilters, units: UnitFormat): string {
  // Whole seconds per kilometre turn 7:30 per mile into 7:31, so the label is rounded.
  const [minimum, maximum] = [
    filters.minPaceSecPerKm,
    filters.maxPaceSecPerKm,
  ].map(paceSecPerKm => {
    const paceSec = ((paceSecPerKm ?? 0) * units.metresPerLengthUnit) / 1000;
    const roundedSec =
      Math.round(paceSec / PACE_PRECISION_SEC) * PACE_PRECISION_SEC;
    return paceSecPerKm && formatMinutesAndSeconds(roundedSec);
  });
  if (minimum && maximum) {
    return `${minimum}–${maximum} /${units.lengthUnit}`;
  }
  if (minimum) {
    return `${minimum} /${units.lengthUnit} or slower`;
  }
  return maximum ? `${maximum} /${units.lengthUnit} or faster` : '';
}

function formatLengthRange(filters: RunFilters, units: UnitFormat): string {
  // Number() drops the ".0" of a whole length.
  const [minimum, maximum] = [filters.minDistanceM, filters.maxDistanceM].map(
    distanceM => distanceM && Number(units.toLength(distanceM).value),
  );
  if (minimum && maximum) {
    return `${minimum}–${maximum} ${units.lengthUnit}`;
  }
  if (minimum) {
    return `${minimum} ${units.lengthUnit} or more`;
  }
  return maximum ? `Up to ${maximum} ${units.lengthUnit}` : '';
}

/** Returns the current value of a filter in the user's words, or '' when it is off. */
export function formatFilterValue(
  name: RunFilterName,
  filters: RunFilters,
  units: UnitFormat,
): string {
  switch (name) {
    case 'dates':
      return formatDates(filters);
    case 'weekdays':
      return formatSelection(WEEKDAY_OPTIONS, filters.weekdays);
    case 'times_of_day':
      return formatSelection(TIME_OF_DAY_OPTIONS, filters.timesOfDay);
    case 'activities':
      return formatSelection(ACTIVITY_OPTIONS, filters.activities);
    case 'levels':
      return formatSelection(LEVEL_OPTIONS, filters.levels);
    case 'types':
      return formatSelection(RUN_TYPE_OPTIONS, filters.types);
    case 'pace':
      return formatPaceRange(filters, units);
    case 'distance':
      return formatLengthRange(filters, units);
    case 'remaining_capacity':
      return filters.hasRemainingCapacity ? FILTER_TITLES[name] : '';
    case 'own_groups':
      return filters.isFromOwnGroups ? FILTER_TITLES[name] : '';
  }
}

/** "1 run", "18 runs" or "99+ runs" */
export function formatRunCount({ count, isCapped }: RunCount): string {
  return isCapped ? `${count}+ runs` : formatCount(count, 'run');
}
