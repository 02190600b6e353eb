import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Divider } from 'react-native-paper';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

/** FlashList's default holds the first visible row in position, which hides a new row above it. */
const SCROLL_ANCHORING = { disabled: true };

/** FlashList passes the adjacent items to its separator, which Divider would forward to a View. */
function RowDivider() {
  return <Divider />;
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  hasDividers?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string | boolean;
}

/** ScrollContent's counterpart for a long list. */
export function VirtualList<Item>({
  onRefresh,
  hasDividers,
  scrollResetKey,
  ...props
}: VirtualListProps<Item>) {
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={hasDividers ? RowDivider : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...scrollProps}
      {...props}
    />
  );
}
