import { useGetSubscriptionOverviewQuery } from '../../api/generated';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PaywallIntro } from '../../components/subscriptions/PaywallIntro';
import { StorePaywall } from '../../components/subscriptions/StorePaywall';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { billing } = useServices();
  const query = useGetSubscriptionOverviewQuery();
  const { routeId, organisationId } = route.params ?? {};
  const isForOrganisation = organisationId !== undefined;

  if (billing) {
    return (
      <Screen>
        <StorePaywall
          billing={billing}
          query={query}
          organisationId={organisationId}
          closesOnPurchase={Boolean(routeId ?? organisationId)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader isModal />
      <QueryView query={query}>
        {overview => (
          <>
            <ScrollContent>
              <PaywallIntro
                overview={overview}
                isForOrganisation={isForOrganisation}
              />
              <Notice
                tone="neutral"
                message={
                  isForOrganisation
                    ? 'Subscriptions aren’t available yet. A verified association publishes free of charge.'
                    : 'Subscriptions aren’t available yet. Your own routes and the ones you’ve opened stay free.'
                }
              />
            </ScrollContent>
            <BottomBar>
              <Button label="Go back" onPress={navigation.goBack} />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
