import dayjs from 'dayjs';
import { countDaysFromToday, formatDayName, formatLongDate } from './dates';

// Unlike a run's start, the time of a message shows in the device's time zone.
const DAYS_PER_WEEK = 7;

/** "16:02" */
export function formatMessageTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "Today", "Yesterday", the weekday within a week, then "Tuesday 9 March". */
export function formatMessageDay(timestamp: string): string {
  const localTimestamp = dayjs(timestamp).format();
  return countDaysFromToday(localTimestamp) > -DAYS_PER_WEEK
    ? formatDayName(localTimestamp)
    : formatLongDate(localTimestamp);
}

/** "16:02" today, the day's name within a week, then "9 Mar" or "9 Mar 2025". */
export function formatConversationTime(timestamp: string): string {
  const instant = dayjs(timestamp);
  const dayOffset = countDaysFromToday(instant.format());
  if (dayOffset >= 0) {
    return formatMessageTime(timestamp);
  }
  if (dayOffset > -DAYS_PER_WEEK) {
    return formatDayName(instant.format());
  }
  return instant.format(
    instant.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY',
  );
}
