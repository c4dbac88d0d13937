import { View } from 'react-native';
import type { Plan } from '../../api/generated';
import type { StorePlan } from '../../services/billing';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';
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
  const isPersonal = ({ plan }: StorePlan) => plan === 'unlimited_library';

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
      {storePlans.filter(isPersonal).map(renderOption)}
      <View style={layout.stack}>
        <View>
          <SectionHeader title="For organisations" />
          <AppText variant="secondary">
            Publish events and promote them within 100 km.
          </AppText>
        </View>
        {storePlans
          .filter(storePlan => !isPersonal(storePlan))
          .map(renderOption)}
      </View>
    </View>
  );
}
