import { View } from 'react-native';
import type { SubscriptionStatus } from '../../api/generated';
import { layout } from '../../styles/layout';
import { Badge } from '../common/Badge';

interface OrganisationBadgesProps {
  isVerified: boolean;
  subscriptionStatus?: SubscriptionStatus;
}

export function OrganisationBadges({
  isVerified,
  subscriptionStatus = 'none',
}: OrganisationBadgesProps) {
  if (!isVerified && subscriptionStatus === 'none') {
    return null;
  }
  return (
    <View style={layout.wrappingRow}>
      {isVerified && (
        <Badge tone="success" icon="check-decagram" label="Verified" />
      )}
      {subscriptionStatus === 'active' && (
        <Badge tone="accent" icon="star" label="Subscribed" />
      )}
      {subscriptionStatus === 'expired' && (
        <Badge tone="warning" label="Subscription ended" />
      )}
    </View>
  );
}
