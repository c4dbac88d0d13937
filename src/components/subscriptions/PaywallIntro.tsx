import { View } from 'react-native';
import type { SubscriptionOverview } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { QuotaSegments } from '../routes/QuotaSegments';
import { CurrentSubscriptions } from './CurrentSubscriptions';

interface PaywallIntroProps {
  overview: SubscriptionOverview;
}

/** The x/5 counter, the benefits and the user's subscriptions. */
export function PaywallIntro({
  overview: { quota, subscriptions },
}: PaywallIntroProps) {
  const isUnlimited = quota.hasUnlimitedAccess;
  return (
    <>
      <View style={layout.stack}>
        <AppText variant="screenTitle" role="heading">
          {isUnlimited ? 'You’re unlimited' : 'Keep exploring'}
        </AppText>
        <AppText color="onSurfaceVariant">
          {isUnlimited
            ? 'Every route in the library is open, with no ads.'
            : `You’ve opened ${quota.usedCount}/${quota.freeCount} free library routes.`}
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
      <CurrentSubscriptions subscriptions={subscriptions} />
    </>
  );
}
