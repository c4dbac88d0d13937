import { View } from 'react-native';
import { useConversationPagesInfiniteQuery } from '../../api/messagePages';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { RowSkeleton } from '../../components/common/Skeleton';
import { OpenDiscoverButton } from '../../components/discover/OpenDiscoverButton';
import { ConversationListItem } from '../../components/messages/ConversationListItem';
import { TabHeader } from '../../components/shell/TabHeader';
import { useQueuedMessages } from '../../offline/useSendQueue';
import { layout } from '../../styles/layout';

export function ConversationsScreen() {
  const query = useConversationPagesInfiniteQuery();
  const queuedPeersById = new Map(
    useQueuedMessages().map(({ recipient }) => [recipient.id, recipient]),
  );
  const conversations =
    query.currentData?.pages.flatMap(page => page.items) ?? [];
  const unlistedPeers = [...queuedPeersById.values()].filter(
    ({ id }) => !conversations.some(({ peer }) => peer.id === id),
  );

  return (
    <Screen>
      <TabHeader title="Messages" />
      <PaginatedList
        query={query}
        itemSpacing={0}
        ItemSkeleton={RowSkeleton}
        header={
          <View style={layout.screenPadding}>
            {unlistedPeers.map(peer => (
              <ConversationListItem key={peer.id} peer={peer} />
            ))}
          </View>
        }
        renderItem={conversation => (
          <ConversationListItem
            peer={conversation.peer}
            conversation={conversation}
          />
        )}
        emptyView={
          unlistedPeers.length > 0 ? (
            <View />
          ) : (
            <EmptyView
              icon="chat-outline"
              title="No messages yet"
              message="Ask an organiser about a run, or say hello to a runner near you."
            >
              <OpenDiscoverButton label="Find runners" segment="runners" />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}
