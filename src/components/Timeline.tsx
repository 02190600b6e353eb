import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Column, Row } from './Layout';

/** One entry of a dotted timeline. The dot lines up with a first line of `metadata` text. */
export function TimelineEntry({ isLast, children }: { isLast: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column flex={1} style={!isLast && styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, marginTop: 3, borderRadius: 6 },
  line: { flex: 1, width: 2, marginBottom: -3 },
  content: { paddingBottom: 16 },
});
