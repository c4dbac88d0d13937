import { useNavigation } from '@react-navigation/native';
import {
  useGetOwnAccountQuery,
  useSignOutEverywhereMutation,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useSession } from '../../hooks/useSession';
import { PROVIDER_NAMES } from '../accounts/providerNames';
import { useDialogs } from '../common/DialogProvider';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';
import { useSignOutWarning } from './useSignOutWarning';

export function AccountSettings() {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { signOut } = useSession();
  const signOutWarning = useSignOutWarning();
  const awaitWithFeedback = useRequestFeedback();
  const { data: account } = useGetOwnAccountQuery();
  const [signOutEverywhere] = useSignOutEverywhereMutation();
  const providerNames = account?.providers
    .map(provider => PROVIDER_NAMES[provider])
    .join(' or ');

  async function handleSignOutEverywherePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out everywhere?',
      message: `Every device is signed out, including this one. ${signOutWarning}`,
      confirmLabel: 'Sign out all devices',
      isDestructive: true,
    });
    if (isConfirmed && (await awaitWithFeedback(signOutEverywhere()))) {
      signOut();
    }
  }

  return (
    <SettingsSection title="Account">
      <ListRow
        icon="email-outline"
        title="E-mail"
        subtitle={
          account?.isEmailConfirmed === false
            ? `${account.email}\nNot confirmed`
            : account?.email
        }
        onPress={() => navigation.navigate('AccountEmail')}
      />
      <ListRow
        icon="lock-outline"
        title={
          account?.hasPassword === false ? 'Set a password' : 'Change password'
        }
        subtitle={providerNames && `You can sign in with ${providerNames}`}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon="devices"
        title="Sign out everywhere"
        trailing={null}
        onPress={handleSignOutEverywherePress}
      />
    </SettingsSection>
  );
}
