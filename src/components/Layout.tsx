import { View, type FlexStyle, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps) {
  return (
    <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />
  );
}

/** Set `wrap` wherever long names or large text could overflow. */
export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  const direction: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[direction, style]} {...props} />;
}
