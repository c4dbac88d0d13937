import dayjs from 'dayjs';
import type { OrganisationManagement } from '../../api/generated';
import type { IconName } from '../common/Icon';

interface PublishingSummary {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** "9 March 2028" */
export function formatExpiryDate({
  subscriptionExpiresAt,
}: OrganisationManagement): string {
  return dayjs(subscriptionExpiresAt).format('D MMMM YYYY');
}

/** Says what lets the organisation publish, or else what prevents it. */
export function buildPublishingSummary(
  management: OrganisationManagement,
): PublishingSummary {
  const { subscriptionStatus, verification, canPublish } = management;
  if (subscriptionStatus === 'active') {
    return {
      icon: 'star-outline',
      title: 'Subscription active',
      subtitle: `Until ${formatExpiryDate(management)}`,
    };
  }
  if (canPublish) {
    return {
      icon: 'check-decagram-outline',
      title: 'Verified association',
      subtitle: 'You publish free of charge',
    };
  }
  if (verification?.status === 'pending') {
    return {
      icon: 'timer-sand',
      title: 'Verification requested',
      subtitle: 'We’ll tell you when it’s decided',
    };
  }
  if (verification?.status === 'rejected') {
    return {
      icon: 'alert-circle-outline',
      title: 'Verification declined',
      subtitle: 'See why, and ask again',
    };
  }
  return {
    icon: 'lock-outline',
    title:
      subscriptionStatus === 'expired'
        ? 'Subscription ended'
        : 'No subscription',
    subtitle: 'See how to publish races and events',
  };
}
