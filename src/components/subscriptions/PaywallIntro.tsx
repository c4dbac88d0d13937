import { View } from 'react-native';
import type { LibraryQuota, SubscriptionOverview } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { usePromotionRadius } from '../organisations/usePromotionRadius';
import { QuotaSegments } from '../routes/QuotaSegments';
import { CurrentSubscriptions } from './CurrentSubscriptions';

interface PaywallIntroProps {
  overview: SubscriptionOverview;
  isForOrganisation: boolean;
}

/** The benefits, the x/5 counter and the user's subscriptions. */
export function PaywallIntro({
  overview: { quota, subscriptions },
  isForOrganisation,
}: PaywallIntroProps) {
  return (
    <>
      {isForOrganisation ? (
        <OrganisationBenefits quota={quota} />
      ) : (
        <LibraryBenefits quota={quota} />
      )}
      <CurrentSubscriptions subscriptions={subscriptions} />
    </>
  );
}

interface BenefitsProps {
  quota: LibraryQuota;
}

function formatQuotaUsage({ usedCount, freeCount }: LibraryQuota): string {
  return `You’ve opened ${usedCount}/${freeCount} free library routes`;
}

function LibraryBenefits({ quota }: BenefitsProps) {
  const isUnlimited = quota.hasUnlimitedAccess;
  return (
    <View style={layout.stack}>
      <AppText variant="screenTitle" role="heading">
        {isUnlimited ? 'You’re unlimited' : 'Keep exploring'}
      </AppText>
      <AppText color="onSurfaceVariant">
        {isUnlimited
          ? 'Every route in the library is open, with no ads.'
          : `${formatQuotaUsage(quota)}.`}
      </AppText>
      {!isUnlimited && (
        <>
          <QuotaSegments quota={quota} />
          <View>
            <ListRow
              icon="map-outline"
              title="Every route in the library"
              subtitle="With map, elevation and GPX download"
            />
            <ListRow
              icon="eye-off-outline"
              title="No ads"
              subtitle="Anywhere in the app"
            />
          </View>
        </>
      )}
    </View>
  );
}

function OrganisationBenefits({ quota }: BenefitsProps) {
  const promotionRadius = usePromotionRadius();
  return (
    <View style={layout.stack}>
      <AppText variant="screenTitle" role="heading">
        Fill your start line
      </AppText>
      <View>
        <ListRow
          icon="calendar-star"
          title="Publish races and events"
          subtitle="As many as you like"
        />
        <ListRow
          icon="bullhorn-outline"
          title="Promote them"
          subtitle={`To runners within ${promotionRadius}`}
        />
        <ListRow
          icon="map-outline"
          title="Every route and no ads"
          subtitle={
            quota.hasUnlimitedAccess
              ? 'For all managers'
              : formatQuotaUsage(quota)
          }
        />
      </View>
    </View>
  );
}
