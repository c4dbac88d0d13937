import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RouteDetail } from '../../api/generated';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { useDialogs } from '../common/DialogProvider';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';
import { TextButton } from '../common/TextButton';
import { ElevationChart } from './ElevationChart';
import { RouteOutline } from './RouteOutline';
import { useRouteSources, type RouteSource } from './useRouteSources';

export type RouteFieldValue = Pick<
  RouteDetail,
  'name' | 'outline' | 'profile' | 'distanceM' | 'gainM'
>;

interface RouteFieldProps {
  value: RouteFieldValue | null;
  onRemove: () => void;
  isLoading?: boolean;
}

/** Plan run's route. A choice comes back as the routeId parameter: see useRoutePrefill. */
export function RouteField({
  value,
  onRemove,
  isLoading = false,
}: RouteFieldProps) {
  const navigation = useNavigation();
  const units = useUnitFormat();
  const { colors } = useAppTheme();
  const { showMenu } = useDialogs();
  const sources: RouteSource[] = [
    ...useRouteSources('PlanRun'),
    {
      label: 'From library',
      description: 'One of your routes, or a shared one',
      icon: 'map-outline',
      onPress: () => navigation.navigate('RoutePicker'),
    },
  ];

  function handleChangePress(): void {
    showMenu('Change route', [
      ...sources,
      {
        label: 'Remove route',
        icon: 'close',
        isDestructive: true,
        onPress: onRemove,
      },
    ]);
  }

  function renderContent() {
    if (isLoading) {
      return (
        <Surface style={styles.loading}>
          <ActivityIndicator
            aria-label="Loading route"
            color={colors.accentForeground}
          />
        </Surface>
      );
    }
    if (value === null) {
      return (
        <View style={styles.sources}>
          {sources.map(({ label, icon, onPress }) => (
            <Surface key={label} onPress={onPress} style={styles.source}>
              <Icon name={icon} color="accentForeground" />
              <AppText variant="secondaryStrong" align="center">
                {label}
              </AppText>
            </Surface>
          ))}
        </View>
      );
    }
    return (
      <Surface style={styles.route}>
        <View style={layout.wideRow}>
          <RouteOutline outline={value.outline} size={56} />
          <View style={layout.fill}>
            <AppText variant="itemTitle" numberOfLines={2}>
              {value.name}
            </AppText>
            <AppText variant="secondary">
              {joinDetails(
                units.formatLength(value.distanceM),
                value.gainM !== null &&
                  `${units.formatElevation(value.gainM)} climb`,
              )}
            </AppText>
          </View>
          <TextButton
            label="Change"
            accessibilityLabel="Change route"
            onPress={handleChangePress}
          />
        </View>
        <ElevationChart
          profile={value.profile}
          distanceM={value.distanceM}
          height={44}
        />
      </Surface>
    );
  }

  return <Field label="Route">{renderContent()}</Field>;
}

const styles = StyleSheet.create({
  loading: { minHeight: 70, justifyContent: 'center' },
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  route: { padding: spacing.md, gap: spacing.md },
});
