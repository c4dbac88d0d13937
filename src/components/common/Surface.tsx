import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable } from './Touchable';

interface SurfaceProps extends PropsWithChildren {
  /** A pressable surface is one control: it must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The pale bordered card. */
export function Surface({ onPress, style, children }: SurfaceProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.surface, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.surface, style]}>{children}</View>
  );
}

const useStyles = defineStyles(colors => ({
  surface: {
    padding: spacing.md + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
