import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to onSurfaceVariant for the secondary variant and to onSurface for the others. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const colorName =
    color ?? (variant === 'secondary' ? 'onSurfaceVariant' : 'onSurface');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        style,
      ]}
    />
  );
}
