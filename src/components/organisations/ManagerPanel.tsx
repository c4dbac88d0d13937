import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { OrganisationManagement } from '../../api/generated';
import { useTextWidth } from '../../hooks/useTextWidth';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { buildPublishingSummary } from './managementText';

const ACTIONS = [
  { label: 'Edit', icon: 'pencil-outline', screenName: 'EditOrganisation' },
  { label: 'Events', icon: 'calendar-star', screenName: 'OrganisationEvents' },
  { label: 'Promote', icon: 'bullhorn-outline', screenName: 'Promote' },
  { label: 'Managers', icon: 'account-key-outline', screenName: 'Managers' },
] as const;
const MIN_WIDTH_FOR_ONE_ROW = 300;

interface ManagerPanelProps {
  organisationId: string;
  management: OrganisationManagement;
}

export function ManagerPanel({
  organisationId,
  management,
}: ManagerPanelProps) {
  const navigation = useNavigation();
  const actionWidth = useTextWidth() < MIN_WIDTH_FOR_ONE_ROW ? '50%' : '25%';
  return (
    <Surface style={styles.panel}>
      <View style={styles.actions}>
        {ACTIONS.map(({ label, icon, screenName }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={[styles.action, { minWidth: actionWidth }]}
            onPress={() => navigation.navigate(screenName, { organisationId })}
          >
            <Icon name={icon} color="accentForeground" />
            <AppText variant="secondaryStrong">{label}</AppText>
          </Touchable>
        ))}
      </View>
      <Divider />
      <ListRow
        {...buildPublishingSummary(management)}
        onPress={() =>
          navigation.navigate('PublishingOptions', { organisationId })
        }
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
