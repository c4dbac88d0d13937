import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RouteSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { useTextWidth } from '../../hooks/useTextWidth';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { ProfileArea } from './ProfileArea';
import { RouteAccessBadge } from './RouteAccessBadge';
import { RouteMenuButton } from './RouteMenuButton';
import { RouteOutline } from './RouteOutline';

const OUTLINE_SIZE = 92;
const PROFILE_HEIGHT = 24;
// In a narrower window, at a font scale of 1, a badge leaves the title too little width.
const MIN_WIDTH_FOR_TITLE_BADGE = 360;

interface RouteCardContentProps {
  route: RouteSummary;
  isUnlocking: boolean;
}

// Memoized apart from onPress, which changes with each keystroke in the search field.
const RouteCardContent = memo(function RouteCardContent({
  route,
  isUnlocking,
}: RouteCardContentProps) {
  const units = useUnitFormat();
  const { colors } = useAppTheme();
  const textWidth = useTextWidth();
  const isOwn = route.access === 'own';
  const isBadgeBesideTitle = !isOwn && textWidth >= MIN_WIDTH_FOR_TITLE_BADGE;
  return (
    <>
      <RouteOutline outline={route.outline} size={OUTLINE_SIZE} />
      <View style={styles.text}>
        <View style={[styles.titleRow, isOwn && styles.beforeMenu]}>
          <AppText variant="itemTitle" numberOfLines={2} style={layout.fill}>
            {route.name}
          </AppText>
          {isBadgeBesideTitle && <RouteAccessBadge route={route} />}
          {isUnlocking && (
            <ActivityIndicator
              aria-label="Opening"
              color={colors.accentForeground}
            />
          )}
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {joinDetails(ACTIVITIES[route.activity].label, route.startTownName)}
        </AppText>
        <View style={[layout.wrappingRow, styles.figures]}>
          <AppText variant="secondaryStrong">
            {units.formatLength(route.distanceM)}
          </AppText>
          <View style={[layout.tightRow, styles.gain]}>
            {route.gainM !== null && (
              <>
                <Icon name="trending-up" size={16} />
                <AppText variant="secondaryStrong">
                  {units.formatElevation(route.gainM)}
                </AppText>
              </>
            )}
          </View>
          {!isBadgeBesideTitle && <RouteAccessBadge route={route} />}
        </View>
        {route.coarseProfile ? (
          <ProfileArea profile={route.coarseProfile} height={PROFILE_HEIGHT} />
        ) : (
          <AppText variant="secondary">No elevation data</AppText>
        )}
      </View>
    </>
  );
});

interface RouteListItemProps extends RouteCardContentProps {
  onPress: () => void;
}

export function RouteListItem({
  route,
  onPress,
  isUnlocking,
}: RouteListItemProps) {
  const isOwn = route.access === 'own';
  return (
    <View>
      <Surface onPress={onPress} style={[layout.wideRow, styles.card]}>
        <RouteCardContent route={route} isUnlocking={isUnlocking} />
      </Surface>
      {isOwn && (
        <View style={styles.menu}>
          <RouteMenuButton key={route.id} route={route} />
        </View>
      )}
    </View>
  );
}

export function RouteListItemSkeleton() {
  return (
    <Surface style={[layout.wideRow, styles.card]}>
      <SkeletonBlock
        width={OUTLINE_SIZE}
        height={OUTLINE_SIZE}
        radius={radii.input}
      />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock width="45%" height={11} />
        <SkeletonBlock width="55%" height={11} />
        <SkeletonBlock height={PROFILE_HEIGHT} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  beforeMenu: { paddingRight: spacing.xxl },
  figures: { minHeight: 22, rowGap: spacing.xs },
  gain: { flexGrow: 1 },
  menu: { position: 'absolute', top: 2, right: 2 },
});
