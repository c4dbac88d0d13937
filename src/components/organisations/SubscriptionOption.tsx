import { useNavigation } from '@react-navigation/native';
import type { OrganisationManagement } from '../../api/generated';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { formatExpiryDate } from './managementText';
import { OptionCard } from './OptionCard';
import { usePromotionRadius } from './usePromotionRadius';

interface SubscriptionOptionProps {
  organisationId: string;
  management: OrganisationManagement;
}

export function SubscriptionOption({
  organisationId,
  management,
}: SubscriptionOptionProps) {
  const navigation = useNavigation();
  const promotionRadius = usePromotionRadius();
  const status = management.subscriptionStatus;
  return (
    <OptionCard
      icon="star-outline"
      title="Yearly subscription"
      subtitle="For every kind of organisation"
      benefits={[
        'Publish races and events',
        `Promote them within ${promotionRadius}`,
        'All routes and no ads for managers',
      ]}
    >
      {status === 'expired' && (
        <Notice
          tone="warning"
          message={`Ended on ${formatExpiryDate(management)}. Published events stay.`}
        />
      )}
      {status === 'active' ? (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={`Active until ${formatExpiryDate(management)}.`}
        />
      ) : (
        <Button
          isCompact
          label="See plans"
          variant={management.canPublish ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Paywall', { organisationId })}
        />
      )}
    </OptionCard>
  );
}
