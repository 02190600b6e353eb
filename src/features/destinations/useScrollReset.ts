import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns a ref for a FlashList, which scrolls to the top whenever `filterKey` changes. */
export function useScrollReset<Item>(filterKey: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);
  return listRef;
}
