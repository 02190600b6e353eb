import { StyleSheet } from 'react-native';
import { describeLevel, getLevelName, LEVELS } from '../../format/levels';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** On a narrower screen "Moderate" needs more than an equal share of the row. */
const MIN_WIDTH_FOR_EQUAL_OPTIONS = 375;

interface LevelPickerProps {
  label: string;
  value: number | null;
  onChange: (level: number) => void;
}

export function LevelPicker({ label, value, onChange }: LevelPickerProps) {
  const { colors, getLevelColors } = useTheme();
  const flexBasis = useIsNarrowWindow(MIN_WIDTH_FOR_EQUAL_OPTIONS) ? 'auto' : 0;
  const selectionRing = {
    boxShadow: `0 0 0 1.5px ${colors.background}, 0 0 0 3.5px ${colors.text}`,
  };

  return (
    <Row role="radiogroup" aria-label={label} gap={6}>
      {LEVELS.map((level) => {
        const { fill, text, solid, onSolid } = getLevelColors(level);
        const isSelected = level === value;
        const color = isSelected ? onSolid : text;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-label={describeLevel(level)}
            aria-checked={isSelected}
            onPress={() => onChange(level)}
            style={[
              styles.option,
              { flexBasis, backgroundColor: isSelected ? solid : fill },
              isSelected && selectionRing,
            ]}
          >
            <Text variant="cardTitle" color={color}>
              {level}
            </Text>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.1}>
              {getLevelName(level)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 58,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
