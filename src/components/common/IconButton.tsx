import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { opacities, radii, sizes } from '../../styles/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** floating is for buttons over a map or a photo. */
  variant?: 'plain' | 'outlined' | 'floating' | 'primary';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon
        name={icon}
        size={24}
        color={variant === 'primary' ? 'onPrimary' : 'onSurface'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.divider },
  floating: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
