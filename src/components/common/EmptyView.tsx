import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface EmptyViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** A state with nothing to show. children are the buttons of the next step. */
export function EmptyView({ icon, title, message, children }: EmptyViewProps) {
  const styles = useStyles();
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <View style={[styles.circle, isShort && styles.shortCircle]}>
        <Icon name={icon} size={isShort ? 40 : 52} color="accentForeground" />
      </View>
      <AppText variant="figure" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl * 2,
    paddingBottom: spacing.xl,
    gap: spacing.sm,
  },
  circle: {
    width: 112,
    height: 112,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  shortContainer: { paddingTop: spacing.lg },
  shortCircle: { width: 80, height: 80, marginBottom: spacing.xs },
  actions: { alignSelf: 'stretch', marginTop: spacing.lg, gap: spacing.sm + 2 },
}));
