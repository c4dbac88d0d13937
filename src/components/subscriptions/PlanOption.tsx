import { View } from 'react-native';
import { PLANS } from '../../config/plans';
import type { StorePlan } from '../../services/billing';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatPlanPrice } from './planSelection';

interface PlanOptionProps {
  storePlan: StorePlan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  storePlan,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps) {
  const styles = useStyles();
  const { name, audience } = PLANS[storePlan.plan];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${formatPlanPrice(storePlan)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.wideRow, styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentForeground' : 'onSurfaceVariant'}
      />
      <View style={layout.fill}>
        <AppText variant="itemTitle">{name}</AppText>
        <AppText variant="secondary">{audience}</AppText>
      </View>
      <View>
        <AppText variant="bodyStrong" align="right">
          {storePlan.formattedPrice}
        </AppText>
        <AppText variant="secondary" align="right">
          {`a ${storePlan.period}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  option: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
}));
