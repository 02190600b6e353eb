import type { ReactNode } from 'react';
import { selectFetchTime } from '../../api/cacheIndex';
import { describeError, isUnreachable } from '../../api/errors';
import { formatLocalTime } from '../../format/time';
import { useAppSelector, useIsOnline, useTimeZone } from '../../store/hooks';
import { Banner } from '../Banner';
import { EmptyState } from './EmptyState';
import { buildRetryAction, useIsQueryOffline, type QueryStatus } from './queryStatus';

/** Stands in for content that has no data yet: a skeleton, "Not available offline", or an error. */
export function QueryFallback({ query, skeleton }: { query: QueryStatus; skeleton: ReactNode }) {
  const isOffline = useIsQueryOffline(query);
  if (!query.error) return skeleton;

  const action = buildRetryAction(query);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not available offline"
        message="Connect to the internet to open this page."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={describeError(query.error)}
      action={action}
    />
  );
}

interface StaleDataBannerProps {
  query: QueryStatus;
  /** The content's own time, or the result of `useFetchTime`. */
  updatedAt?: string;
}

/** Stands above content whose refresh failed. Renders nothing otherwise. */
export function StaleDataBanner({ query, updatedAt }: StaleDataBannerProps) {
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();

  if (!isOnline || isUnreachable(query.error)) {
    const message = updatedAt
      ? `Offline — last updated ${formatLocalTime(updatedAt, timeZone)}`
      : 'Offline';
    return <Banner tone="caution" icon="cloud-off-outline" message={message} />;
  }
  if (!query.error) return null;
  return (
    <Banner
      tone="caution"
      icon="sync-alert"
      message="Couldn't refresh. This may be out of date."
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

/** When the server last confirmed the cached reply for `url`. */
export function useFetchTime(url: string): string | undefined {
  return useAppSelector((state) => selectFetchTime(state, url));
}
