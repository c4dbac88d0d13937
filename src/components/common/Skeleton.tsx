import type { PropsWithChildren } from 'react';
import { View, type DimensionValue } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Surface } from './Surface';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 7,
}: SkeletonBlockProps) {
  const styles = useStyles();
  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

/** Announces its blocks as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.group}
    >
      {children}
    </View>
  );
}

/** A row with an avatar and two lines. */
export function RowSkeleton() {
  return (
    <View style={layout.wideRow}>
      <SkeletonBlock width={44} height={44} radius={radii.pill} />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="80%" height={11} />
      </View>
    </View>
  );
}

/** A card with three lines and a tile. */
export function SurfaceSkeleton() {
  return (
    <Surface style={layout.wideRow}>
      <View style={[layout.fill, layout.wideStack]}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock width="60%" />
      </View>
      <SkeletonBlock width={72} height={72} radius={radii.input} />
    </Surface>
  );
}

/** A title, a card and rows. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={28} />
      <SkeletonBlock height={64} radius={radii.card} />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}

const useStyles = defineStyles(colors => ({
  block: { backgroundColor: colors.surfaceVariant },
  group: {
    padding: spacing.lg,
    gap: spacing.md,
    overflow: 'hidden',
    flexShrink: 1,
  },
}));
