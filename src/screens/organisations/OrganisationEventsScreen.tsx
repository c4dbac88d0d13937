import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventPeriod } from '../../api/generated';
import { useOrganisationEventPagesInfiniteQuery } from '../../api/organisationPages';
import type { Option } from '../../components/common/ChipGroup';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PublishBar } from '../../components/organisations/PublishBar';
import { RunListItem } from '../../components/runList/RunListItem';
import { RunListItemSkeleton } from '../../components/runList/RunListItemSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

const PERIOD_OPTIONS: Option<EventPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_TEXTS = {
  upcoming: {
    title: 'Nothing planned',
    message:
      'Publish a race or event, and runners nearby find it in Runs & Events.',
  },
  past: {
    title: 'No past events',
    message:
      'Races and events move here once they have taken place, ready to be planned again.',
  },
};

export function OrganisationEventsScreen({
  route,
}: ScreenProps<'OrganisationEvents'>) {
  const { organisationId } = route.params;
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useOrganisationEventPagesInfiniteQuery({
    organisationId,
    period,
  });
  return (
    <Screen>
      <ScreenHeader title="Events" />
      <PaginatedList
        query={query}
        ItemSkeleton={RunListItemSkeleton}
        header={
          <View style={[layout.screenPadding, styles.periods]}>
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        renderItem={event => <RunListItem run={event} hasDate />}
        emptyView={<EmptyView icon="calendar-star" {...EMPTY_TEXTS[period]} />}
      />
      <PublishBar organisationId={organisationId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ periods: { paddingBottom: spacing.md } });
