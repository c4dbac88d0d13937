import { useGetSubscriptionOverviewQuery } from '../../api/generated';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { StorePaywall } from '../../components/subscriptions/StorePaywall';
import { UnavailablePaywall } from '../../components/subscriptions/UnavailablePaywall';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const { billing } = useServices();
  const query = useGetSubscriptionOverviewQuery();
  const { routeId, organisationId } = route.params ?? {};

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
          <UnavailablePaywall
            overview={overview}
            isForOrganisation={organisationId !== undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}
