import { StyleSheet, View } from 'react-native';
import { describeLevel, getLevelName } from '../format/levels';
import { COMPACT_MAX_FONT_SCALE, radii, useTheme } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

/** A risk or threat level as its number, name and colour. */
export function RiskChip({ level }: { level: number }) {
  const { fill, text, solid, onSolid } = useTheme().getLevelColors(level);
  return (
    <Row
      accessible
      role="img"
      aria-label={describeLevel(level)}
      gap={6}
      style={[styles.chip, { backgroundColor: fill }]}
    >
      <View style={[styles.number, { backgroundColor: solid }]}>
        <Text
          variant="metadataStrong"
          color={onSolid}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {level}
        </Text>
      </View>
      <Text variant="metadataStrong" color={text} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {getLevelName(level)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { padding: 3, paddingRight: 10, borderRadius: radii.pill },
  number: {
    minWidth: 22,
    minHeight: 22,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
