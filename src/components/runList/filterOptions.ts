import type { DatePreset, RunType, TimeOfDay } from '../../api/generated';
import type { Option } from '../common/ChipGroup';

export const DATE_PRESET_OPTIONS: Option<DatePreset>[] = [
  { value: 'today', label: 'Today' },
  { value: 'this_week', label: 'This week' },
  { value: 'weekend', label: 'Weekend' },
];

/** The values are ISO weekday numbers. */
export const WEEKDAY_OPTIONS: Option<number>[] = [
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  'Fri',
  'Sat',
  'Sun',
].map((label, index) => ({ value: index + 1, label }));

export const TIME_OF_DAY_OPTIONS: Option<TimeOfDay>[] = [
  { value: 'morning', label: 'Morning', icon: 'weather-sunset-up' },
  { value: 'afternoon', label: 'Afternoon', icon: 'white-balance-sunny' },
  { value: 'evening', label: 'Evening', icon: 'weather-night' },
];

export const RUN_TYPE_LABELS: Record<RunType, string> = {
  group_run: 'Group run',
  race: 'Race',
  event: 'Event',
};

export const RUN_TYPE_OPTIONS: Option<RunType>[] = (
  Object.keys(RUN_TYPE_LABELS) as RunType[]
).map(value => ({ value, label: RUN_TYPE_LABELS[value] }));
