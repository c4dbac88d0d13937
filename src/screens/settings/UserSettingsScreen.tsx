import { useDialogs } from '../../components/common/DialogProvider';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { DiscoverabilitySwitch } from '../../components/settings/DiscoverabilitySwitch';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useSignOutWarning } from '../../components/settings/useSignOutWarning';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppTheme } from '../../styles/theme';

export function UserSettingsScreen({
  navigation,
}: ScreenProps<'UserSettings'>) {
  const { colors } = useAppTheme();
  const { confirm } = useDialogs();
  const { signOut } = useSession();
  const signOutWarning = useSignOutWarning();
  const isOffline = useIsOffline();

  async function handleSignOutPress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: signOutWarning,
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {isOffline && <OfflineBanner />}
      <ScrollContent>
        <AccountSettings />
        <SettingsSection title="Notifications and privacy">
          <ListRow
            icon="bell-outline"
            title="Notifications"
            subtitle="Choose what you hear about"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <DiscoverabilitySwitch />
          <ListRow
            icon="account-cancel-outline"
            title="Blocked users"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </SettingsSection>
        <DisplaySettings />
        <SettingsSection title="Pacefolk">
          <ListRow
            icon="star-outline"
            title="Subscriptions"
            onPress={() => navigation.navigate('Paywall')}
          />
          <ListRow
            icon="information-outline"
            title="About"
            subtitle="Data credits"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
        <SettingsSection>
          <ListRow
            icon="logout"
            title="Sign out"
            trailing={null}
            onPress={handleSignOutPress}
          />
          <ListRow
            leading={
              <IconTile
                icon="delete-outline"
                tint={{
                  background: colors.errorContainer,
                  foreground: colors.error,
                }}
              />
            }
            title="Delete account"
            titleColor="error"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      </ScrollContent>
    </Screen>
  );
}
