import { api } from '../../api/api';
import type { AlertPage, AlertRead } from '../../api/generated/types.gen';
import { vAlertPage } from '../../api/generated/valibot.gen';
import type { AlertRevision } from './alertReads';

export type AlertFilter = 'all' | 'unread';

export const ALERTS_URL = '/alerts';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAlerts: build.infiniteQuery<AlertPage, AlertFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: ALERTS_URL,
        params: { unread: filter === 'unread' || undefined, cursor },
        schema: vAlertPage,
        cache: filter === 'all' && cursor === null ? 'permanent' : undefined,
      }),
      providesTags: ['Alerts'],
    }),
    markAlertRead: build.mutation<null, AlertRevision>({
      query: ({ id, revision }) => ({
        method: 'POST',
        url: `/alerts/${id}/read`,
        data: { revision } satisfies AlertRead,
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['Alerts']),
    }),
  }),
});

export const { useListAlertsInfiniteQuery } = alertsApi;

/** The list of all alerts, for a secondary subscriber whose mounting must not refetch it. */
export function useLoadedAlertsQuery() {
  return useListAlertsInfiniteQuery('all', { refetchOnMountOrArgChange: false });
}
