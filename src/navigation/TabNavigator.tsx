import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../components/shell/TabBar';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ConversationsScreen } from '../screens/messages/ConversationsScreen';
import { RouteLibraryScreen } from '../screens/routes/RouteLibraryScreen';
import { RunsScreen } from '../screens/runList/RunsScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Runs" component={RunsScreen} />
      <Tabs.Screen name="Routes" component={RouteLibraryScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Messages" component={ConversationsScreen} />
    </Tabs.Navigator>
  );
}
