import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  onScroll?: ScrollViewProps['onScroll'];
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's scrolling column of cards. */
export function ScrollContent({ onRefresh, onScroll, ref, children }: ScrollContentProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: spacing.cardGap }]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}
