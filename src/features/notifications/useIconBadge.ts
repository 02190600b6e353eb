import { useEffect } from 'react';
import { useServices } from '../../services/DeviceServices';
import { useLoadedAlertsQuery } from '../alerts/endpoints';
import { useUnreadCount } from '../alerts/useUnreadCount';

/** Keeps the app icon's badge equal to the unread count. */
export function useIconBadge(): void {
  const { notifications } = useServices();
  const unreadCount = useUnreadCount();
  const { isSuccess, isFetching } = useLoadedAlertsQuery();
  // On Android a count of 0 removes delivered notifications, so a cached 0 is not enough.
  const canSetBadge = unreadCount > 0 || (isSuccess && !isFetching);

  useEffect(() => {
    if (canSetBadge) void notifications.setBadgeCount(unreadCount);
  }, [notifications, canSetBadge, unreadCount]);
}
