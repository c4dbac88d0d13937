import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/shell/TabHeader';

export function ConversationsScreen() {
  return (
    <Screen>
      <TabHeader title="Messages" />
      <EmptyView
        icon="chat-outline"
        title="No messages yet"
        message="Your conversations appear here."
      />
    </Screen>
  );
}
