import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { describeLevel, getLevelName, LEVELS } from '../../../format/levels';
import { radii, useTheme } from '../../../theme';
import { ClusterPin, IncidentPin, PositionDot } from './Pins';

const ENTRIES = [
  {
    title: 'Incident',
    subtitle: 'The number and colour show its threat level.',
    symbol: <IncidentPin threatLevel={4} />,
  },
  {
    title: 'Group of incidents',
    subtitle: 'How many there are, and the highest level still active. Tap to zoom in.',
    symbol: <ClusterPin incidentCount={12} threatLevel={3} />,
  },
  {
    title: 'Closed incident',
    subtitle: 'Resolved, or withdrawn by our analysts.',
    symbol: <IncidentPin threatLevel={2} isClosed />,
  },
  { title: 'You', subtitle: 'Shown when location is on.', symbol: <PositionDot /> },
];

export function LegendSheet({ onClose }: { onClose: () => void }) {
  const { colors } = useTheme();
  return (
    <Sheet title="Map legend" onClose={onClose}>
      <Row gap={0} style={[styles.scale, { backgroundColor: colors.surfaceVariant }]}>
        {LEVELS.map((level) => (
          <Column
            key={level}
            accessible
            role="img"
            aria-label={describeLevel(level)}
            flex={1}
            align="center"
          >
            <IncidentPin threatLevel={level} />
            <Text variant="caption" allowFontScaling={false}>
              {getLevelName(level)}
            </Text>
          </Column>
        ))}
      </Row>
      <View>
        {ENTRIES.map(({ title, subtitle, symbol }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={
              <View aria-hidden style={styles.symbol}>
                {symbol}
              </View>
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scale: { paddingTop: 6, paddingBottom: 12, borderRadius: radii.card },
  symbol: { width: 56, alignItems: 'center' },
});
