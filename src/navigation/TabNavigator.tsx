import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useCountUnreadMessagesQuery } from '../api/generated';
import { TabBar } from '../components/shell/TabBar';
import { useMessageNotifications } from '../hooks/useMessageNotifications';
import { BackgroundSync } from '../offline/BackgroundSync';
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

/** The root of the signed-in stack, mounted for the whole session. */
export function TabNavigator() {
  const unreadCount = useCountUnreadMessagesQuery().data?.count;
  useMessageNotifications();
  return (
    <>
      <BackgroundSync />
      <Tabs.Navigator
        tabBar={renderTabBar}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Discover" component={DiscoverScreen} />
        <Tabs.Screen name="Runs" component={RunsScreen} />
        <Tabs.Screen name="Routes" component={RouteLibraryScreen} />
        <Tabs.Screen name="Feed" component={FeedScreen} />
        <Tabs.Screen
          name="Messages"
          component={ConversationsScreen}
          options={{ tabBarBadge: unreadCount }}
        />
      </Tabs.Navigator>
    </>
  );
}
