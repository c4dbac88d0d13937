import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioOptionProps {
  label: string;
  description: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a view with the radiogroup role. */
export function RadioOption({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[layout.wideRow, styles.option, isSelected && styles.selected]}
    >
      {leading}
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentForeground' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
}));
