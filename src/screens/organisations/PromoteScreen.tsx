import { StyleSheet } from 'react-native';
import { useGetOrganisationQuery } from '../../api/generated';
import { useEventPromotionPagesInfiniteQuery } from '../../api/organisationPages';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { getVisibleData } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ManagedOrganisationView } from '../../components/organisations/ManagedOrganisationView';
import { PromotionListItem } from '../../components/organisations/PromotionListItem';
import { usePromotionRadius } from '../../components/organisations/usePromotionRadius';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function PromoteScreen({ navigation, route }: ScreenProps<'Promote'>) {
  const { organisationId } = route.params;
  const query = useEventPromotionPagesInfiniteQuery(organisationId);
  const organisation = getVisibleData(
    useGetOrganisationQuery({ organisationId }),
  );
  const explanation = `A promoted race or event is pinned at the top of Runs & Events for runners within ${usePromotionRadius()} of its meeting point.`;

  return (
    <Screen>
      <ScreenHeader title="Promote" />
      {organisation?.management?.subscriptionStatus === 'active' ? (
        <PaginatedList
          query={query}
          header={
            <AppText
              color="onSurfaceVariant"
              style={[layout.screenPadding, styles.header]}
            >
              {explanation} Each runner sees the three that start soonest.
            </AppText>
          }
          renderItem={event => <PromotionListItem event={event} />}
          emptyView={
            <EmptyView
              icon="calendar-star"
              title="Nothing to promote yet"
              message="Publish a race or event first."
            >
              <Button
                label="New race or event"
                onPress={() =>
                  navigation.navigate('PlanRun', { organisationId })
                }
              />
            </EmptyView>
          }
        />
      ) : (
        <ManagedOrganisationView organisationId={organisationId}>
          {() => (
            <ScrollContent>
              <EmptyView
                icon="bullhorn-outline"
                title="Promotion needs a subscription"
                message={explanation}
              >
                <Button
                  label="See plans"
                  onPress={() =>
                    navigation.navigate('Paywall', { organisationId })
                  }
                />
              </EmptyView>
            </ScrollContent>
          )}
        </ManagedOrganisationView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
