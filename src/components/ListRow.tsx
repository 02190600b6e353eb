import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is tappable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Chevron() {
  return <Icon name="chevron-right" color={useTheme().colors.outline} />;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps) {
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

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
