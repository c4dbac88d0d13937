import { useState } from 'react';
import type { NotificationSummary } from '../../api/generated';

/**
 * Returns the ids that any response since the mount reported as unread. Opening the list marks it
 * as read, so a refetch would otherwise remove the highlights while the user is reading them.
 */
export function useNewNotificationIds(
  unreadNotifications: NotificationSummary[],
  fulfilledTimeStamp = 0,
): string[] {
  const [mountTimeStamp] = useState(() => Date.now());
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = unreadNotifications
    .map(({ id }) => id)
    .filter(id => !newIds.includes(id));
  if (addedIds.length > 0 && fulfilledTimeStamp >= mountTimeStamp) {
    setNewIds([...newIds, ...addedIds]);
  }
  return newIds;
}
