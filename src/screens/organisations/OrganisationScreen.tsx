import { StyleSheet, View } from 'react-native';
import { useGetOrganisationQuery } from '../../api/generated';
import { useOrganisationEventPagesInfiniteQuery } from '../../api/organisationPages';
import { AppText } from '../../components/common/AppText';
import { PaginatedList } from '../../components/common/PaginatedList';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { GroupSkeleton } from '../../components/groups/GroupSkeleton';
import { OrganisationActions } from '../../components/organisations/OrganisationActions';
import { OrganisationOverview } from '../../components/organisations/OrganisationOverview';
import { PublishBar } from '../../components/organisations/PublishBar';
import { RunListItem } from '../../components/runList/RunListItem';
import { RunListItemSkeleton } from '../../components/runList/RunListItemSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function OrganisationScreen({ route }: ScreenProps<'Organisation'>) {
  const { organisationId } = route.params;
  const query = useGetOrganisationQuery({ organisationId });
  const eventsQuery = useOrganisationEventPagesInfiniteQuery({
    organisationId,
    period: 'upcoming',
  });
  const organisation = getVisibleData(query);

  function refetchProfileAndEvents() {
    query.refetch();
    return eventsQuery.refetch();
  }

  // The list shows the offline banner, so QueryView renders only the states without data.
  return (
    <Screen>
      <ScreenHeader>
        {organisation && <OrganisationActions organisation={organisation} />}
      </ScreenHeader>
      {organisation ? (
        <PaginatedList
          query={{ ...eventsQuery, refetch: refetchProfileAndEvents }}
          ItemSkeleton={RunListItemSkeleton}
          renderItem={event => <RunListItem run={event} hasDate />}
          header={
            <View style={[layout.screenPadding, styles.header]}>
              <OrganisationOverview organisation={organisation} />
              <SectionHeader title="Races and events" />
            </View>
          }
          emptyView={
            <AppText color="onSurfaceVariant" style={layout.screenPadding}>
              {organisation.management
                ? 'The races and events you publish appear here.'
                : 'Nothing is planned yet. Followers see new races and events in their Feed.'}
            </AppText>
          }
        />
      ) : (
        <QueryView
          query={query}
          notFoundTitle="This organisation isn’t available"
          skeleton={<GroupSkeleton />}
        >
          {() => null}
        </QueryView>
      )}
      <PublishBar organisationId={organisationId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
