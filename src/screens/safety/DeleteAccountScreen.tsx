import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useDeleteOwnAccountMutation } from '../../api/generated';
import { Introduction } from '../../components/accounts/Introduction';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useDialogs } from '../../components/common/DialogProvider';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useToast } from '../../components/common/ToastProvider';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';

const CONSEQUENCES = [
  {
    icon: 'account-remove-outline',
    title: 'Your profile and content are erased',
    subtitle: 'Posts, ads, conversations, routes and photos.',
  },
  {
    icon: 'calendar-remove-outline',
    title: 'Your upcoming runs are cancelled',
    subtitle: 'Everyone going is told. Your places on other runs are freed.',
  },
  {
    icon: 'account-switch-outline',
    title: 'Groups and organisations pass on',
    subtitle:
      'Another admin, member or manager takes over. If nobody is left, they close.',
  },
  {
    icon: 'comment-outline',
    title: 'Your comments stay, without your name',
    subtitle: 'They show as written by a former member.',
  },
] as const;

export function DeleteAccountScreen() {
  const { confirm } = useDialogs();
  const showToast = useToast();
  const { signOut } = useSession();
  const [deleteAccount, { error, isLoading }] = useDeleteOwnAccountMutation();

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: 'You are signed out everywhere, and nothing can be restored.',
      confirmLabel: 'Yes, delete my account',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed && !(await deleteAccount()).error) {
      signOut();
      showToast('Your account has been deleted');
    }
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <Introduction
          title="Delete account"
          message="This happens at once and can’t be undone."
        />
        <Notice
          tone="warning"
          message="A subscription doesn’t end with your account. Cancel it in your phone’s app store first."
        />
        <View style={layout.stack}>
          {CONSEQUENCES.map(consequence => (
            <ListRow key={consequence.title} {...consequence} />
          ))}
        </View>
      </ScrollContent>
      <BottomBar>
        {error ? (
          <Notice tone="error" message={getErrorMessage(error)} />
        ) : null}
        <Button
          variant="destructive"
          label="Delete my account"
          isBusy={isLoading}
          onPress={handleDeletePress}
        />
      </BottomBar>
    </Screen>
  );
}
