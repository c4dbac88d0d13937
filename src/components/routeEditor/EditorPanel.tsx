import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { RouteMetrics } from '../../utils/routeMetrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RouteFigures } from '../routes/RouteFigures';

/** How far the panel's rounded top edge covers the map. */
export const PANEL_OVERLAP = radii.sheet;
// The height of the chart, so that the map keeps its size when the chart replaces the hint.
const CONTENT_MIN_HEIGHT = 96;

interface EditorPanelProps extends PropsWithChildren {
  metrics: RouteMetrics;
  isResolving: boolean;
  canSave: boolean;
  onSave: () => void;
}

export function EditorPanel({
  metrics,
  isResolving,
  canSave,
  onSave,
  children,
}: EditorPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <RouteFigures metrics={metrics} />
      <View style={styles.content}>{children}</View>
      <Button
        label={isResolving ? 'Finding the way…' : 'Save route'}
        isBusy={isResolving}
        isDisabled={!canSave}
        onPress={onSave}
      />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.2}
        style={styles.attribution}
      >
        © OpenStreetMap contributors
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  content: { minHeight: CONTENT_MIN_HEIGHT, justifyContent: 'center' },
  attribution: {
    position: 'absolute',
    top: -spacing.xl,
    right: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    fontSize: 11,
    fontWeight: '400',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
