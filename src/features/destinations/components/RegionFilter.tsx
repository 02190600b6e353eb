import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';

interface RegionFilterProps {
  regions: string[];
  /** Null selects every region. */
  value: string | null;
  onChange: (region: string | null) => void;
}

export function RegionFilter({ regions, value, onChange }: RegionFilterProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Region" style={styles.options}>
        {[null, ...regions].map((region) => {
          const isSelected = region === value;
          const label = region ?? 'All';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(region)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.text : colors.surface },
              ]}
            >
              <Text
                variant="metadataStrong"
                color={isSelected ? colors.surface : colors.secondaryText}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  options: { paddingHorizontal: spacing.gutter },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});
