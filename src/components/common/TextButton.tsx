import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { opacities, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'accentForeground',
  isDisabled = false,
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    // The touch target extends past the label, so a short label stays flush with a row's edge.
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
