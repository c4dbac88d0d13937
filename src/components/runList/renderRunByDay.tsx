import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import {
  countDaysFromToday,
  formatDayName,
  formatShortDate,
  parseWallTime,
} from '../../utils/dates';
import { SectionHeader } from '../common/SectionHeader';
import { RunListItem } from './RunListItem';

/** "Tue 9 Mar" after "Today", and "12 March" after "Friday". */
function formatDayDetail(timestamp: string): string {
  if (Math.abs(countDaysFromToday(timestamp)) <= 1) {
    return formatShortDate(timestamp);
  }
  const wallTime = parseWallTime(timestamp);
  const isCurrentYear = wallTime.year() === dayjs().year();
  return wallTime.format(isCurrentYear ? 'D MMMM' : 'D MMMM YYYY');
}

/** The renderItem of a PaginatedList of runs in start order: adds a header to each day's first. */
export function renderRunByDay(
  run: RunSummary,
  previousRun: RunSummary | undefined,
): ReactElement {
  const isFirstOfDay =
    previousRun === undefined ||
    !parseWallTime(previousRun.startsAt).isSame(
      parseWallTime(run.startsAt),
      'day',
    );
  return (
    <View style={layout.stack}>
      {isFirstOfDay && (
        <SectionHeader
          title={formatDayName(run.startsAt)}
          detail={formatDayDetail(run.startsAt)}
        />
      )}
      <RunListItem run={run} />
    </View>
  );
}
