import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { opacities, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** A button chip opens a sheet and shows a chevron. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  role = 'checkbox',
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentForeground' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View
        style={[layout.tightRow, styles.chip, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </AppText>
        {role === 'button' && (
          <Icon name="chevron-down" size={17} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md - 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: opacities.disabled },
}));
