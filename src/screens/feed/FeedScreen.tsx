import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/shell/TabHeader';

export function FeedScreen() {
  return (
    <Screen>
      <TabHeader title="Feed" />
      <EmptyView
        icon="newspaper-variant-outline"
        title="Nothing here yet"
        message="Posts from runners and clubs you follow appear here."
      />
    </Screen>
  );
}
