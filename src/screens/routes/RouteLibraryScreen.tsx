import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/common/Screen';
import { RouteBrowser } from '../../components/routes/RouteBrowser';
import { TabHeader } from '../../components/shell/TabHeader';

export function RouteLibraryScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title="Routes" hasSearchArea />
      <RouteBrowser
        onOpen={routeId => navigation.navigate('LibraryRoute', { routeId })}
      />
    </Screen>
  );
}
