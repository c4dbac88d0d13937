import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A tint's foreground. Overrides color. */
  tintColor?: string;
}

/** A decorative icon. The control or text around it carries the accessible label. */
export function Icon({
  name,
  size = 22,
  color = 'onSurface',
  tintColor,
}: IconProps) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
