import dayjs from 'dayjs';
import { View } from 'react-native';
import type { Subscription } from '../../api/generated';
import { PLANS } from '../../config/plans';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { SectionHeader } from '../common/SectionHeader';
import { Surface } from '../common/Surface';
import { OrganisationLogo } from '../organisations/OrganisationLogo';

interface CurrentSubscriptionsProps {
  subscriptions: Subscription[];
}

export function CurrentSubscriptions({
  subscriptions,
}: CurrentSubscriptionsProps) {
  if (subscriptions.length === 0) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <SectionHeader title="Your subscriptions" />
      {subscriptions.map(({ plan, organisation, expiresAt, isActive }) => (
        <Surface key={organisation?.id ?? plan} style={layout.wideRow}>
          {organisation ? (
            <OrganisationLogo organisation={organisation} />
          ) : (
            <IconTile icon="infinity" />
          )}
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{PLANS[plan].name}</AppText>
            {organisation && (
              <AppText variant="secondary">{organisation.name}</AppText>
            )}
            <AppText variant="secondary">
              {`${isActive ? 'Until' : 'Ended'} ${dayjs(expiresAt).format('D MMM YYYY')}`}
            </AppText>
          </View>
          <Badge
            label={isActive ? 'Active' : 'Expired'}
            tone={isActive ? 'success' : 'neutral'}
          />
        </Surface>
      ))}
    </View>
  );
}
