import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { formatDayName, formatShortDate } from '../../utils/dates';
import { SectionHeader } from '../common/SectionHeader';
import { RunListItem } from './RunListItem';

/** The renderItem of a PaginatedList of runs in start order: adds a header to each day's first. */
export function renderRunByDay(
  run: RunSummary,
  previousRun: RunSummary | undefined,
): ReactElement {
  const date = formatShortDate(run.startsAt);
  const isFirstOfDay =
    previousRun === undefined || formatShortDate(previousRun.startsAt) !== date;
  return (
    <View style={layout.stack}>
      {isFirstOfDay && (
        <SectionHeader title={formatDayName(run.startsAt)} detail={date} />
      )}
      <RunListItem run={run} />
    </View>
  );
}
