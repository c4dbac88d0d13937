import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import type { TabParamList } from '../../navigation/types';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TABS: Record<
  keyof TabParamList,
  { label: string; icon: IconName; activeIcon: IconName }
> = {
  Discover: {
    label: 'Discover',
    icon: 'compass-outline',
    activeIcon: 'compass',
  },
  Runs: {
    label: 'Runs & Events',
    icon: 'calendar-star-outline',
    activeIcon: 'calendar-star',
  },
  Routes: { label: 'Routes', icon: 'map-outline', activeIcon: 'map' },
  Feed: {
    label: 'Feed',
    icon: 'newspaper-variant-outline',
    activeIcon: 'newspaper-variant',
  },
  Messages: { label: 'Messages', icon: 'chat-outline', activeIcon: 'chat' },
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { label, icon, activeIcon } =
          TABS[route.name as keyof TabParamList];
        const isActive = state.index === index;
        const color = isActive ? 'accentForeground' : 'onSurfaceVariant';
        const badgeCount = Number(
          descriptors[route.key].options.tabBarBadge ?? 0,
        );
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              badgeCount > 0 ? `${label}, ${badgeCount} unread` : label
            }
            aria-selected={isActive}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}
            >
              <Icon
                name={isActive ? activeIcon : icon}
                size={24}
                color={color}
              />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <CountBadge count={badgeCount} />
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIndicator: { backgroundColor: colors.primaryContainerStrong },
  badge: { position: 'absolute', top: -4, right: 2 },
  label: { fontSize: 11 },
}));
