import { StyleSheet, View } from 'react-native';
import { isAccessError } from '../../api/errors';
import {
  useGetRunQuery,
  useRemoveParticipantMutation,
  type UserSummary,
} from '../../api/generated';
import { useParticipantPagesInfiniteQuery } from '../../api/runPages';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { getVisibleData } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RowSkeleton } from '../../components/common/Skeleton';
import { isRunOpen } from '../../components/runs/runStatus';
import {
  formatAvailability,
  formatParticipantCount,
} from '../../components/runs/runText';
import { RunUnavailableView } from '../../components/runs/RunUnavailableView';
import { UserRow } from '../../components/users/UserRow';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>) {
  const { runId } = route.params;
  const run = getVisibleData(useGetRunQuery({ runId }));
  const query = useParticipantPagesInfiniteQuery({ runId });
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [removeParticipant] = useRemoveParticipantMutation();
  const canRemove = run !== undefined && run.canManage && isRunOpen(run);

  async function confirmParticipantRemoval(user: UserSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${user.displayName}?`,
      message:
        'They are told and can’t join this run again. Their place opens up for someone else.',
      confirmLabel: 'Remove from run',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        removeParticipant({ runId, userId: user.id }),
        `${user.displayName} was removed`,
      );
    }
  }

  function renderParticipant(user: UserSummary) {
    const isOrganiser = user.id === run?.organiser?.id;
    return (
      <UserRow
        user={user}
        detail={isOrganiser && 'Organiser'}
        action={
          canRemove &&
          !isOrganiser && (
            <IconButton
              icon="account-remove-outline"
              label={`Remove ${user.displayName}`}
              onPress={() => confirmParticipantRemoval(user)}
            />
          )
        }
      />
    );
  }

  if (isAccessError(query.error)) {
    return (
      <Screen>
        <ScreenHeader />
        <RunUnavailableView />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={run?.title ?? 'Participants'} />
      <PaginatedList
        query={query}
        header={
          run && (
            <View style={styles.header}>
              <SectionHeader
                title={formatParticipantCount(run)}
                detail={formatAvailability(run)}
              />
            </View>
          )
        }
        renderItem={renderParticipant}
        ItemSkeleton={RowSkeleton}
        itemSpacing={spacing.xs}
        emptyView={
          <EmptyView
            icon="account-multiple-outline"
            title="Nobody yet"
            message="Runners who join show up here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
