import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

// dayjs's timezone plugin gives wrong results on Hermes. A run's timestamp carries the UTC offset
// of its meeting point, so wall times are computed from that offset, in UTC mode.
dayjs.extend(utc);

const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Returns the date and time as written in timestamp, whatever the device's time zone. */
export function parseWallTime(timestamp: string): Dayjs {
  return dayjs.utc(timestamp.slice(0, WALL_TIME_LENGTH));
}

/** Returns the number of calendar days from today to timestamp, both at timestamp's offset. */
export function countDaysFromToday(timestamp: string): number {
  const wallTime = parseWallTime(timestamp);
  const currentWallTime = wallTime.subtract(
    dayjs(timestamp).diff(dayjs()),
    'millisecond',
  );
  return wallTime.startOf('day').diff(currentWallTime.startOf('day'), 'day');
}

/** "18:30" */
export function formatWallTime(timestamp: string): string {
  return parseWallTime(timestamp).format('HH:mm');
}

/** "Tue 9 Mar" */
export function formatShortDate(timestamp: string): string {
  return parseWallTime(timestamp).format('ddd D MMM');
}

/** "Tuesday 9 March", with the year when it is not the current one. */
export function formatLongDate(timestamp: string): string {
  const wallTime = parseWallTime(timestamp);
  return wallTime.format(
    wallTime.year() === dayjs().year() ? 'dddd D MMMM' : 'dddd D MMMM YYYY',
  );
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Tomorrow", "Yesterday" or the weekday. */
export function formatDayName(timestamp: string): string {
  return (
    RELATIVE_DAY_NAMES[countDaysFromToday(timestamp)] ??
    parseWallTime(timestamp).format('dddd')
  );
}

/** "just now", "5 min ago", "2 h ago", "3 d ago", then the date on the device. */
export function formatElapsedTime(timestamp: string): string {
  const instant = dayjs(timestamp);
  const minuteCount = dayjs().diff(instant, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return `${minuteCount} min ago`;
  }
  if (hourCount < 24) {
    return `${hourCount} h ago`;
  }
  if (hourCount < 24 * 14) {
    return `${Math.floor(hourCount / 24)} d ago`;
  }
  return instant.format(
    instant.year() === dayjs().year() ? 'D MMM' : 'D MMM YYYY',
  );
}
