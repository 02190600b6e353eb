import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../navigation/TabBar';
import { spacing, useTheme } from '../theme';

export type RefreshHandler = () => PromiseLike<unknown>;

/** The padding, keyboard handling and pull to refresh of a screen's ScrollView or FlashList. */
export function useScrollProps(onRefresh?: RefreshHandler) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: bottomInset + spacing.gutter,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } satisfies ScrollViewProps;
}
