import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { isAlertUnread, selectReads } from './alertReads';
import { useListAlertsInfiniteQuery, type AlertFilter } from './endpoints';

/** Until the server's unread list loads, and offline, it is derived from the list of all alerts. */
export function useAlertList(filter: AlertFilter) {
  const reads = useAppSelector(selectReads);
  const allQuery = useListAlertsInfiniteQuery('all');
  const unreadQuery = useListAlertsInfiniteQuery('unread', { skip: filter === 'all' });
  const query = filter === 'all' ? allQuery : unreadQuery;
  const data = query.currentData ?? allQuery.data;

  const alerts = useMemo(
    () =>
      data?.pages
        .flatMap((page) => page.items)
        .filter((alert) => filter === 'all' || isAlertUnread(alert, reads)),
    [data, filter, reads],
  );
  return { query, alerts, hasAnyAlert: Boolean(allQuery.data?.pages[0]?.items.length) };
}

export type AlertListQuery = ReturnType<typeof useAlertList>['query'];
