import { useState } from 'react';
import { isAccessError } from '../../api/errors';
import {
  messagePagesApi,
  useMessagePagesInfiniteQuery,
} from '../../api/messagePages';
import { ChatList } from '../../components/chat/ChatList';
import { Composer } from '../../components/chat/Composer';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { MessageBubble } from '../../components/messages/MessageBubble';
import {
  getSubjectReference,
  SubjectCard,
  useSubject,
} from '../../components/messages/subjects';
import { ThreadHeader } from '../../components/messages/ThreadHeader';
import { buildThreadRows } from '../../components/messages/threadRows';
import { ThreadSkeleton } from '../../components/messages/ThreadSkeleton';
import { useReadMarker } from '../../components/messages/useReadMarker';
import type { ScreenProps } from '../../navigation/types';
import { useEnqueue, useQueuedMessages } from '../../offline/useSendQueue';

const MAX_MESSAGE_LENGTH = 2000;

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { userId } = route.params;
  const query = useMessagePagesInfiniteQuery({ userId });
  const conversationPages =
    messagePagesApi.endpoints.conversationPages.useInfiniteQueryState(undefined)
      .currentData?.pages ?? [];
  const queuedMessages = useQueuedMessages();
  const enqueue = useEnqueue();
  const subjectReference = getSubjectReference(route.params);
  const linked = useSubject(subjectReference);
  const [hasSubject, setHasSubject] = useState(true);

  const messages = query.currentData?.pages.flatMap(page => page.items) ?? [];
  useReadMarker(userId, messages);
  // Offline, a thread that was never opened takes its peer from other cached data.
  const peer = [
    query.currentData?.pages[0].peer,
    linked?.owner ?? undefined,
    ...conversationPages.flatMap(page => page.items.map(item => item.peer)),
    ...queuedMessages.map(item => item.recipient),
  ].find(user => user?.id === userId);

  return (
    <Screen>
      <ThreadHeader peer={peer} isLoading={query.isFetching} />
      <ChatList
        query={query}
        rows={buildThreadRows(userId, messages, queuedMessages)}
        renderRow={row => (
          <MessageBubble row={row} peerName={peer?.displayName ?? ''} />
        )}
        offlineMessage="You’re offline. Messages send when you reconnect."
        skeleton={<ThreadSkeleton />}
        emptyView={
          <EmptyView
            icon="hand-wave-outline"
            title="Say hello"
            message={`This is the start of your conversation with ${peer?.displayName}.`}
          />
        }
        unavailableView={
          <EmptyView
            icon="account-off-outline"
            title="This runner isn’t available"
            message="You can’t read or send messages here."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyView>
        }
      />
      {peer && !isAccessError(query.error) && (
        <Composer
          placeholder="Message"
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={text => {
            const subject = hasSubject ? subjectReference : null;
            const isQueued = enqueue(
              { kind: 'message', recipient: peer, subject },
              text,
            );
            setHasSubject(hasSubject && !isQueued);
            return isQueued;
          }}
        >
          {hasSubject && linked && (
            <SubjectCard
              subject={linked.subject}
              onRemove={() => setHasSubject(false)}
            />
          )}
        </Composer>
      )}
    </Screen>
  );
}
