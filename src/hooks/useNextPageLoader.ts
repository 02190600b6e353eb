import { useEffect, useRef } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** RTK Query ignores `fetchNextPage` during a refetch, so the returned function defers it. */
export function useNextPageLoader({ hasNextPage, isFetching, fetchNextPage }: PagedQuery) {
  const isDeferredRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [isFetching, hasNextPage, fetchNextPage]);

  return () => {
    if (isFetching) isDeferredRef.current = true;
    else if (hasNextPage) fetchNextPage();
  };
}
