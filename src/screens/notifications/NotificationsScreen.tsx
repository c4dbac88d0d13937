import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useMarkNotificationsReadMutation,
  type NotificationSummary,
} from '../../api/generated';
import { useNotificationPagesInfiniteQuery } from '../../api/notificationPages';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import {
  NotificationListItem,
  NotificationSkeleton,
} from '../../components/notifications/NotificationListItem';
import { useNewNotificationIds } from '../../components/notifications/useNewNotificationIds';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const query = useNotificationPagesInfiniteQuery();
  const [markRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const unreadNotifications =
    query.currentData?.pages
      .flatMap(page => page.items)
      .filter(notification => !notification.isRead) ?? [];
  const latestUnreadId = unreadNotifications.at(0)?.id;
  const newIds = useNewNotificationIds(
    unreadNotifications,
    query.fulfilledTimeStamp,
  );

  useEffect(() => {
    if (isFocused && latestUnreadId) {
      markRead({
        notificationReadInput: { latestNotificationId: latestUnreadId },
      });
    }
  }, [isFocused, latestUnreadId, markRead]);

  function isNew({ id, isRead }: NotificationSummary): boolean {
    return !isRead || newIds.includes(id);
  }

  function renderNotification(
    notification: NotificationSummary,
    previous: NotificationSummary | undefined,
  ) {
    const isFirstOfSection =
      previous === undefined || isNew(previous) !== isNew(notification);
    return (
      <>
        {isFirstOfSection && (
          <View style={styles.sectionHeader}>
            <SectionHeader title={isNew(notification) ? 'New' : 'Earlier'} />
          </View>
        )}
        <NotificationListItem
          notification={notification}
          isNew={isNew(notification)}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        <IconButton
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ScreenHeader>
      <PaginatedList
        query={query}
        renderItem={renderNotification}
        ItemSkeleton={NotificationSkeleton}
        itemSpacing={spacing.sm}
        emptyView={
          <EmptyView
            icon="bell-outline"
            title="Nothing new yet"
            message="Join a run and we’ll remind you here, and tell you if the plan changes."
          >
            <Button
              label="Find a run"
              onPress={() => navigation.popTo('Tabs', { screen: 'Runs' })}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.sm },
});
