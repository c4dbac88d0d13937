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
  const visibleOrganisation = getVisibleData(query);

  return (
    <Screen>
      <ScreenHeader>
        {visibleOrganisation && (
          <OrganisationActions organisation={visibleOrganisation} />
        )}
      </ScreenHeader>
      <QueryView
        query={query}
        notFoundTitle="This organisation isn’t available"
        skeleton={<GroupSkeleton />}
      >
        {organisation => (
          <PaginatedList
            query={eventsQuery}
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
        )}
      </QueryView>
      <PublishBar organisationId={organisationId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
