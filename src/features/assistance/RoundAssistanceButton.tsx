import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, useTheme } from '../../theme';
import { CONTACT_ADMINISTRATOR_MESSAGE, useAssistance } from './useAssistance';

const MAX_DIAMETER = 154;
const WINDOW_WIDTH_FRACTION = 0.43;

/** Home's one-tap call. */
export function RoundAssistanceButton() {
  const { colors, tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { hasNumber, callAssistance } = useAssistance();

  const textScale = Math.min(Math.max(fontScale, 1), COMPACT_MAX_FONT_SCALE);
  const diameter = Math.min(width * WINDOW_WIDTH_FRACTION, MAX_DIAMETER) * textScale;
  const { fill, text } = hasNumber
    ? { fill: colors.emergency, text: colors.onEmergency }
    : tones.danger;
  const circleStyle = { backgroundColor: fill, borderRadius: diameter / 2 };

  return (
    <Touchable
      aria-label={hasNumber ? 'Assistance' : `Assistance. ${CONTACT_ADMINISTRATOR_MESSAGE}`}
      accessibilityHint={hasNumber ? 'Calls the assistance centre' : undefined}
      onPress={callAssistance}
      style={{ width: diameter, height: diameter }}
    >
      <View style={[styles.outerRing, circleStyle]} />
      <View style={[styles.innerRing, circleStyle]} />
      <View style={[styles.face, circleStyle]}>
        <Icon
          name={hasNumber ? 'phone-in-talk' : 'phone-off'}
          size={diameter / (hasNumber ? 4 : 5)}
          color={text}
        />
        <Text
          variant={hasNumber ? 'cardTitle' : 'metadataStrong'}
          color={text}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {hasNumber ? 'Assistance' : CONTACT_ADMINISTRATOR_MESSAGE}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outerRing: { position: 'absolute', inset: 0, opacity: 0.1 },
  innerRing: { position: 'absolute', inset: 6, opacity: 0.16 },
  face: {
    flex: 1,
    margin: 12,
    paddingBottom: 8,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
