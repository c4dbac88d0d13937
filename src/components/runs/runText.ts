import dayjs from 'dayjs';
import type { RunDetail, RunSummary } from '../../api/generated';
import {
  countDaysFromToday,
  formatDayName,
  formatLongDate,
  formatShortDate,
  formatWallTime,
  parseWallTime,
} from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import type { UnitFormat } from '../../utils/units';
import type { Figure } from '../common/FigureRow';
import { isRunOpen } from './runStatus';

/** "run", "race" or "event" */
export function getRunNoun({ type }: Pick<RunDetail, 'type'>): string {
  return type === 'group_run' ? 'run' : type;
}

/** "Every Tuesday", or "Weekly" for an occurrence on another day than its series. */
export function formatRepetition(run: RunDetail): string {
  const start = parseWallTime(run.startsAt);
  return start.day() === run.seriesWeekday
    ? `Every ${start.format('dddd')}`
    : 'Weekly';
}

/**
 * "Today, 18:30" over "Tuesday 9 March", or "Fri 12 Mar, 18:30" over "In 3 days". The subtitle
 * adds "Göteborg time" when the device's clock differs.
 */
export function formatStart({ startsAt, townName }: RunDetail): {
  title: string;
  subtitle: string;
} {
  const wallTime = formatWallTime(startsAt);
  const dayCount = countDaysFromToday(startsAt);
  const dayOffset =
    dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`;
  const [day, detail] =
    Math.abs(dayCount) <= 1
      ? [formatDayName(startsAt), formatLongDate(startsAt)]
      : [formatShortDate(startsAt), dayOffset];
  const isDeviceTime = dayjs(startsAt).format('HH:mm') === wallTime;
  return {
    title: `${day}, ${wallTime}`,
    subtitle: joinDetails(detail, !isDeviceTime && `${townName} time`),
  };
}

/** "9 going", or its past form. */
export function formatParticipantCount(run: RunSummary): string {
  return `${run.participantCount} ${isRunOpen(run) ? 'going' : 'joined'}`;
}

/** "3 places left" or "Full · 2 waiting". null if nobody can join or there is no limit. */
export function formatAvailability(run: RunDetail): string | null {
  if (run.remainingCapacity === null || !isRunOpen(run)) {
    return null;
  }
  return run.remainingCapacity === 0
    ? joinDetails(
        'Full',
        run.waitlistCount > 0 && `${run.waitlistCount} waiting`,
      )
    : `${formatCount(run.remainingCapacity, 'place')} left`;
}

function buildDurationFigure(distanceM: number, paceSecPerKm: number): Figure {
  const minuteCount = Math.round(((distanceM / 1000) * paceSecPerKm) / 60);
  if (minuteCount < 60) {
    return { label: 'About', value: String(minuteCount), unit: 'min' };
  }
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return {
    label: 'About',
    value: `${Math.floor(minuteCount / 60)}:${minutes}`,
    unit: 'h',
  };
}

/** Returns the figures that the run has values for. */
export function buildRunFigures(
  { distanceM, paceSecPerKm, gainM }: RunDetail,
  units: UnitFormat,
): Figure[] {
  return [
    distanceM !== null && { label: 'Distance', ...units.toLength(distanceM) },
    paceSecPerKm !== null && { label: 'Pace', ...units.toPace(paceSecPerKm) },
    gainM !== null && { label: 'Climb', ...units.toElevation(gainM) },
    distanceM !== null &&
      paceSecPerKm !== null &&
      buildDurationFigure(distanceM, paceSecPerKm),
  ].filter(figure => figure !== false);
}
