import { StyleSheet, View } from 'react-native';
import { LEVELS } from '../format/levels';
import { useTheme } from '../theme';
import { Row } from './Layout';

/** Five segments, filled up to `level`. It stands beside a RiskChip, so screen readers skip it. */
export function RiskMeter({ level }: { level: number }) {
  const { colors, getLevelColors } = useTheme();
  const { solid } = getLevelColors(level);
  return (
    <Row aria-hidden gap={4}>
      {LEVELS.map((segment) => (
        <View
          key={segment}
          style={[styles.segment, { backgroundColor: segment <= level ? solid : colors.divider }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, borderRadius: 4 } });
