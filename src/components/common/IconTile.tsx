import { StyleSheet, View } from 'react-native';
import type { Tint } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** Defaults to the accent colours. */
  tint?: Tint;
}

export function IconTile({ icon, size = 40, tint }: IconTileProps) {
  const { colors } = useAppTheme();
  const backgroundColor = tint?.background ?? colors.primaryContainer;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={icon}
        size={size / 2}
        color="accentForeground"
        tintColor={tint?.foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
