import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddManagerMutation, type UserSummary } from '../../api/generated';
import { useManagerCandidatePagesInfiniteQuery } from '../../api/organisationPages';
import { AppText } from '../../components/common/AppText';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { RowSkeleton } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { UserRow } from '../../components/users/UserRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function AddManagerScreen({
  navigation,
  route,
}: ScreenProps<'AddManager'>) {
  const { organisationId } = route.params;
  const [text, setText] = useState('');
  const searchedText = useDebouncedValue(text.trim());
  const query = useManagerCandidatePagesInfiniteQuery({
    organisationId,
    query: searchedText || undefined,
  });
  const [addManager] = useAddManagerMutation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();

  async function confirmAddition({
    id: userId,
    displayName,
  }: UserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} a manager?`,
      message:
        'They get the same rights as you, including removing other managers and deleting the organisation. We tell them, and they can step down.',
      confirmLabel: 'Make manager',
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(
        addManager({ organisationId, userId }),
        'Manager added',
      ))
    ) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Add manager" />
      <View style={[layout.screenPadding, layout.stack, styles.search]}>
        <SearchField
          placeholder="Search followers by name"
          value={text}
          onChangeText={setText}
        />
        <AppText variant="secondary">
          A manager is chosen from your followers.
        </AppText>
      </View>
      <PaginatedList
        query={query}
        ItemSkeleton={RowSkeleton}
        itemSpacing={spacing.xs}
        renderItem={user => (
          <UserRow
            user={user}
            action={
              <TextButton
                label="Add"
                accessibilityLabel={`Add ${user.displayName}`}
                onPress={() => confirmAddition(user)}
              />
            }
          />
        )}
        emptyView={
          <EmptyView
            icon="account-search-outline"
            title={
              searchedText
                ? `No follower called “${searchedText}”`
                : 'No followers to add'
            }
            message="Share your profile and ask them to follow it. They then show up here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: spacing.sm } });
