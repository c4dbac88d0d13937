import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { SubscriptionOverview } from '../../api/generated';
import type { StorePlan } from '../../services/billing';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OrganisationPicker } from './OrganisationPicker';
import {
  formatIneligibility,
  formatPlanPrice,
  listEligibleOrganisations,
} from './planSelection';
import type { Checkout, CheckoutState } from './useCheckout';

const BUSY_LABELS: Partial<Record<CheckoutState['status'], string>> = {
  purchasing: 'Waiting for the store…',
  restoring: 'Restoring…',
  activating: 'Activating…',
};

interface CheckoutBarProps {
  checkout: Checkout;
  overview: SubscriptionOverview;
  storePlan: StorePlan | undefined;
  initialOrganisationId: string | undefined;
}

/** The primary action for the selected plan, below the outcome of the last operation. */
export function CheckoutBar({
  checkout,
  overview,
  storePlan,
  initialOrganisationId,
}: CheckoutBarProps) {
  const navigation = useNavigation();
  const [organisationId, setOrganisationId] = useState(initialOrganisationId);
  const { state, isBusy } = checkout;
  const busyLabel = BUSY_LABELS[state.status];

  function renderAction() {
    if (state.status === 'unconfirmed') {
      return (
        <>
          <Notice
            tone="warning"
            message="Your payment went through, but we couldn’t activate your plan yet. You won’t be charged again."
          />
          <Button
            label="Finish activating"
            onPress={() => checkout.retryActivation(state.purchase)}
          />
        </>
      );
    }
    if (!storePlan) {
      return (
        <Button
          variant="secondary"
          label={
            busyLabel ??
            (overview.quota.hasUnlimitedAccess ? 'Done' : 'Not now')
          }
          isBusy={isBusy}
          onPress={navigation.goBack}
        />
      );
    }

    const { plan } = storePlan;
    const organisations = listEligibleOrganisations(overview, plan);
    const organisation =
      organisations.find(({ id }) => id === organisationId) ?? organisations[0];
    if (plan !== 'unlimited_library' && !organisation) {
      return (
        <>
          <Notice
            tone="neutral"
            message={formatIneligibility(overview, plan)}
          />
          <Button
            label="Go to my organisations"
            onPress={() => navigation.navigate('MyOrganisations')}
          />
        </>
      );
    }
    return (
      <>
        {organisation && (
          <OrganisationPicker
            organisations={organisations}
            value={organisation}
            isDisabled={isBusy}
            onChange={setOrganisationId}
          />
        )}
        <Button
          label={busyLabel ?? `Subscribe for ${formatPlanPrice(storePlan)}`}
          isBusy={isBusy}
          onPress={() => checkout.startPurchase(plan, organisation?.id ?? null)}
        />
      </>
    );
  }

  return (
    <BottomBar>
      {state.status === 'stopped' && (
        <Notice tone={state.tone} message={state.message} />
      )}
      {renderAction()}
    </BottomBar>
  );
}
