import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RouteBrowser } from '../../components/routes/RouteBrowser';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

export function MyRoutesScreen({ navigation }: ScreenProps<'MyRoutes'>) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="My routes" />
      <View style={[layout.fill, { marginBottom: insets.bottom }]}>
        <RouteBrowser
          isOwnOnly
          onOpen={routeId => navigation.navigate('LibraryRoute', { routeId })}
        />
      </View>
    </Screen>
  );
}
