import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan, SubscriptionOverview } from '../../api/generated';
import type { Billing } from '../../services/billing';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryView, type DetailQuery } from '../common/QueryView';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { useToast } from '../common/ToastProvider';
import { CheckoutBar } from './CheckoutBar';
import { PaywallIntro } from './PaywallIntro';
import { PlanList } from './PlanList';
import { getDefaultPlan, listOfferedPlans } from './planSelection';
import { useCheckout } from './useCheckout';
import { useStorePlans } from './useStorePlans';

const SKELETON_INDEXES = [0, 1, 2, 3];

interface StorePaywallProps {
  billing: Billing;
  query: DetailQuery<SubscriptionOverview>;
  organisationId: string | undefined;
  /** Whether a purchase returns to the previous screen, which then continues its action. */
  closesOnPurchase: boolean;
}

export function StorePaywall({
  billing,
  query,
  organisationId,
  closesOnPurchase,
}: StorePaywallProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { storePlans, hasFailed, loadPlans } = useStorePlans(billing);
  // undefined selects the default plan, and null selects none.
  const [chosenPlan, setChosenPlan] = useState<Plan | null>();
  const checkout = useCheckout(billing, message => {
    showToast(message);
    setChosenPlan(null);
    // The user can close the paywall while the store is slow.
    if (closesOnPurchase && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function renderContent(overview: SubscriptionOverview) {
    const defaultPlan = getDefaultPlan(overview, organisationId);
    const offeredPlans =
      storePlans && listOfferedPlans(storePlans, overview, organisationId);
    const selectedPlan = chosenPlan === undefined ? defaultPlan : chosenPlan;
    const storePlan = offeredPlans?.find(({ plan }) => plan === selectedPlan);

    return (
      <>
        <ScrollContent>
          <PaywallIntro
            overview={overview}
            isForOrganisation={organisationId !== undefined}
          />
          {offeredPlans ? (
            <PlanList
              storePlans={offeredPlans}
              selectedPlan={storePlan?.plan}
              isDisabled={
                checkout.isBusy || checkout.state.status === 'unconfirmed'
              }
              onSelect={setChosenPlan}
            />
          ) : (
            <PlanListPlaceholder hasFailed={hasFailed} onRetry={loadPlans} />
          )}
        </ScrollContent>
        <CheckoutBar
          checkout={checkout}
          overview={overview}
          storePlan={storePlan}
          initialOrganisationId={organisationId}
        />
      </>
    );
  }

  return (
    <>
      <ScreenHeader isModal>
        <View style={styles.restore}>
          <TextButton
            label="Restore"
            isDisabled={checkout.isBusy || !query.currentData}
            onPress={checkout.startRestore}
          />
        </View>
      </ScreenHeader>
      <QueryView query={query}>{renderContent}</QueryView>
    </>
  );
}

interface PlanListPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

function PlanListPlaceholder({ hasFailed, onRetry }: PlanListPlaceholderProps) {
  return hasFailed ? (
    <View style={layout.wideStack}>
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message="We couldn’t get the plans from the store. Check your signal."
      />
      <Button label="Try again" onPress={onRetry} />
    </View>
  ) : (
    <View style={styles.skeleton}>
      <Skeleton>
        {SKELETON_INDEXES.map(index => (
          <SkeletonBlock key={index} height={66} radius={radii.card} />
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  restore: { paddingRight: spacing.sm },
  // Cancels Skeleton's padding, which ScrollContent already has.
  skeleton: { margin: -spacing.lg },
});
