import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WINDOW_WIDTH = 360;

export function useIsNarrowWindow(minRegularWidth = MIN_REGULAR_WINDOW_WIDTH): boolean {
  return useWindowDimensions().width < minRegularWidth;
}
