import { PaywallScreen } from '../../screens/subscriptions/PaywallScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SubscriptionParamList = {
  Paywall: { routeId?: string; organisationId?: string } | undefined;
};

export const subscriptionScreens: ScreenDefinitions<SubscriptionParamList> = {
  Paywall: { component: PaywallScreen, isModal: true, path: 'subscriptions' },
};
