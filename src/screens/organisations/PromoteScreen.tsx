import { StyleSheet, View } from 'react-native';
import { useEventPromotionPagesInfiniteQuery } from '../../api/organisationPages';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { Notice } from '../../components/common/Notice';
import { PaginatedList } from '../../components/common/PaginatedList';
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
  const explanation = `A promoted race or event is pinned at the top of Runs & Events for runners within ${usePromotionRadius()} of its meeting point.`;

  return (
    <Screen>
      <ScreenHeader title="Promote" />
      <ManagedOrganisationView organisationId={organisationId}>
        {(_, { subscriptionStatus }) =>
          subscriptionStatus === 'active' ? (
            <PaginatedList
              query={query}
              header={
                <View style={[layout.screenPadding, styles.header]}>
                  <Notice
                    tone="accent"
                    icon="bullhorn-outline"
                    message={`${explanation} The three that start soonest are shown.`}
                  />
                </View>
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
          )
        }
      </ManagedOrganisationView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
