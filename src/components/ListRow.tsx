import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is tappable. */
  trailing?: ReactNode;
  /** Drops the vertical padding, for a row outside a ListCard. */
  isCompact?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, isCompact, onPress }: ListRowProps) {
  const rowStyle = [styles.row, !isCompact && styles.padded];
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && <Text variant="metadata">{subtitle}</Text>}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { minHeight: 64, paddingVertical: 10 },
});
