import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface LinkBannerProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A tinted one-line link above a list, to a related screen. */
export function LinkBanner({ icon, title, detail, onPress }: LinkBannerProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      onPress={() => onPress()}
      style={[layout.row, styles.banner]}
    >
      <Icon name={icon} size={20} color="accentForeground" />
      <AppText variant="label" color="accentForeground">
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
        {detail}
      </AppText>
      <Icon name="chevron-right" size={20} color="accentForeground" />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryContainer,
  },
}));
