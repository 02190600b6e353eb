import { useEffect, useRef } from 'react';
import type { AlertListQuery } from './useAlertList';

/** RTK Query ignores `fetchNextPage` during a refetch, so the returned function defers it. */
export function useNextPageLoader({ hasNextPage, isFetching, fetchNextPage }: AlertListQuery) {
  const isDeferredRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    if (hasNextPage) void fetchNextPage();
  }, [isFetching, hasNextPage, fetchNextPage]);

  return () => {
    if (isFetching) isDeferredRef.current = true;
    else if (hasNextPage) void fetchNextPage();
  };
}
