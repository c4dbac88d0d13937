import { useMembershipRequestPagesInfiniteQuery } from '../../api/groupPages';
import { useRequestDecision } from '../../hooks/useRequestDecision';
import { useShareGroup } from '../../hooks/useShareGroup';
import { formatCount } from '../../utils/text';
import { formatUserNames } from '../../utils/userNames';
import { Button } from '../common/Button';
import { useDialogs } from '../common/DialogProvider';
import { EmptyView } from '../common/EmptyView';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { SummaryCardSkeleton } from '../users/SummaryCardSkeleton';
import { GroupTabList, type GroupTabProps } from './GroupTabList';
import { MembershipRequestItem } from './MembershipRequestItem';

// The API's limit on requestIds.
const MAX_DECISION_BATCH_SIZE = 200;
const MAX_CONFIRMED_NAME_COUNT = 6;

export function PendingRequestsTab({
  group,
  header,
  refetchGroup,
}: GroupTabProps) {
  const query = useMembershipRequestPagesInfiniteQuery({ groupId: group.id });
  const { decideRequests, isDeciding } = useRequestDecision(group.id);
  const { confirm } = useDialogs();
  const shareGroup = useShareGroup(group);
  const displayedRequests =
    query.currentData?.pages.flatMap(page => page.items) ?? [];

  async function handleApproveAll(): Promise<void> {
    // Captured before the confirmation, so a request that arrives meanwhile is not admitted.
    const requests = displayedRequests.slice(0, MAX_DECISION_BATCH_SIZE);
    const names = formatUserNames(
      requests.map(request => request.user),
      MAX_CONFIRMED_NAME_COUNT,
    );
    const isConfirmed = await confirm({
      title: `Approve ${formatCount(requests.length, 'request')}?`,
      message: `${names} become members and see your members-only runs.`,
      confirmLabel: `Approve ${requests.length}`,
    });
    if (isConfirmed) {
      await decideRequests(requests, 'approve');
    }
  }

  return (
    <GroupTabList
      query={query}
      refetchGroup={refetchGroup}
      // The key stops a recycled row from keeping another request's busy state.
      renderItem={request => (
        <MembershipRequestItem
          key={request.id}
          groupId={group.id}
          request={request}
        />
      )}
      ItemSkeleton={SummaryCardSkeleton}
      emptyView={
        <EmptyView
          icon="check-all"
          title="Nobody is waiting"
          message="We’ll let you know when someone asks to join."
        >
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label="Invite runners"
            onPress={shareGroup}
          />
        </EmptyView>
      }
    >
      {header}
      {displayedRequests.length > 0 && (
        <SectionHeader
          title="Waiting for approval"
          action={
            displayedRequests.length > 1 && (
              <TextButton
                label="Approve all"
                isDisabled={isDeciding}
                onPress={handleApproveAll}
              />
            )
          }
        />
      )}
    </GroupTabList>
  );
}
