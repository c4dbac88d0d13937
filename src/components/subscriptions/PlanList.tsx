import { View } from 'react-native';
import type { Plan } from '../../api/generated';
import type { StorePlan } from '../../services/billing';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';
import { usePromotionRadius } from '../organisations/usePromotionRadius';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  storePlans: StorePlan[];
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({
  storePlans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanListProps) {
  const promotionRadius = usePromotionRadius();
  const personalPlans = storePlans.filter(
    ({ plan }) => plan === 'unlimited_library',
  );
  const organisationPlans = storePlans.filter(
    ({ plan }) => plan !== 'unlimited_library',
  );

  function renderOption(storePlan: StorePlan) {
    return (
      <PlanOption
        key={storePlan.plan}
        storePlan={storePlan}
        isSelected={storePlan.plan === selectedPlan}
        isDisabled={isDisabled}
        onPress={() => onSelect(storePlan.plan)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={layout.wideStack}>
      {personalPlans.map(renderOption)}
      <View style={layout.stack}>
        {organisationPlans.length > 1 && (
          <View>
            <SectionHeader title="For organisations" />
            <AppText variant="secondary">
              Publish events and promote them within {promotionRadius}.
            </AppText>
          </View>
        )}
        {organisationPlans.map(renderOption)}
      </View>
      <AppText variant="secondary">
        A plan renews until you cancel it in your phone’s app store.
      </AppText>
    </View>
  );
}
