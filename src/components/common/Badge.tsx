import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { TONES, type Tone } from '../../styles/tones';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        layout.tightRow,
        styles.badge,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        color={foreground}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
  },
});
