import { useWindowDimensions, type FlexStyle } from 'react-native';

/** For equal columns in a wrapping Row. `minWidth` grows with the text size, so large text stacks them. */
export function useWrappingStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * Math.max(fontScale, 1), flexGrow: 1, flexShrink: 1 };
}
