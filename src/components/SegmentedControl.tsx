import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, floatingShadow, MIN_TOUCH_SIZE, radii, useTheme } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `outlined` is for a card or a sheet, whose colour hides the track. `floating` is for the map. */
  variant?: 'outlined' | 'floating';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      gap={0}
      align="stretch"
      style={[
        styles.track,
        variant && styles[variant],
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="metadataStrong"
              align="center"
              color={isSelected ? colors.onPrimary : colors.secondaryText}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.control + 2 },
  outlined: { borderWidth: 1, borderRadius: radii.control + 3 },
  floating: { ...floatingShadow, flex: 1 },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    borderRadius: radii.control - 1,
    justifyContent: 'center',
  },
});
