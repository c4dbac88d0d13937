import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/shell/TabHeader';

export function RouteLibraryScreen() {
  return (
    <Screen>
      <TabHeader title="Routes" />
      <EmptyView
        icon="map-outline"
        title="No routes yet"
        message="Routes that runners share appear here."
      />
    </Screen>
  );
}
