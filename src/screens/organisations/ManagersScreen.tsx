import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useRemoveManagerMutation,
  type UserSummary,
} from '../../api/generated';
import { useManagerPagesInfiniteQuery } from '../../api/organisationPages';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RowSkeleton } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { UserRow } from '../../components/users/UserRow';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function ManagersScreen({ navigation, route }: ScreenProps<'Managers'>) {
  const { organisationId } = route.params;
  const viewerId = useSession().userId;
  const query = useManagerPagesInfiniteQuery(organisationId);
  const [removeManager] = useRemoveManagerMutation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const isOnlyManager = query.currentData?.pages[0].items.length === 1;

  async function confirmLeaving(userId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Stop being a manager?',
      message:
        'The events and the subscription stay with the organisation. Only another manager can add you again.',
      confirmLabel: 'Stop managing',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(
        removeManager({ organisationId, userId }),
        'You’re no longer a manager',
      ))
    ) {
      navigation.goBack();
    }
  }

  async function confirmRemoval({
    id: userId,
    displayName,
  }: UserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'They can no longer change the profile or its events. What they published stays.',
      confirmLabel: 'Remove manager',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        removeManager({ organisationId, userId }),
        'Manager removed',
      );
    }
  }

  function renderManager(user: UserSummary): ReactElement {
    if (user.id === viewerId) {
      return (
        <UserRow
          user={user}
          detail="You"
          action={
            !isOnlyManager && (
              <TextButton
                label="Leave"
                color="error"
                onPress={() => confirmLeaving(user.id)}
              />
            )
          }
        />
      );
    }
    return (
      <UserRow
        user={user}
        action={
          <TextButton
            label="Remove"
            accessibilityLabel={`Remove ${user.displayName}`}
            color="error"
            onPress={() => confirmRemoval(user)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Managers" />
      <PaginatedList
        query={query}
        ItemSkeleton={RowSkeleton}
        itemSpacing={spacing.xs}
        header={
          <AppText
            color="onSurfaceVariant"
            style={[layout.screenPadding, styles.header]}
          >
            Every manager can edit the profile, publish events and change this
            list.
            {isOnlyManager &&
              ' To leave, add another manager first, or delete the organisation from its menu.'}
          </AppText>
        }
        renderItem={renderManager}
        emptyView={
          <EmptyView
            icon="account-key-outline"
            title="No managers"
            message="Add someone to look after this profile."
          />
        }
      />
      {query.currentData && (
        <BottomBar>
          <Button
            label="Add manager"
            icon="plus"
            onPress={() =>
              navigation.navigate('AddManager', { organisationId })
            }
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
