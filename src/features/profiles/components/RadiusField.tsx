import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../format/text';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { findNearestStopIndex, MAX_RADIUS_KM, MIN_RADIUS_KM, RADIUS_STOPS_KM } from '../radius';

interface RadiusFieldProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusField({ radiusKm, onChange }: RadiusFieldProps) {
  const { colors } = useTheme();
  const radiusText = formatDistance(radiusKm);
  return (
    <Field
      label="Radius"
      accessory={
        <Text variant="bodyStrong" color={colors.primary}>
          {radiusText}
        </Text>
      }
    >
      <View style={styles.control}>
        <Slider
          // The native slider is no View, so React Native does not translate its aria-* props.
          accessibilityLabel="Radius"
          accessibilityValue={{ text: radiusText }}
          aria-valuetext={radiusText}
          accessibilityUnits="kilometres"
          accessibilityIncrements={RADIUS_STOPS_KM.map(String)}
          value={findNearestStopIndex(radiusKm)}
          maximumValue={RADIUS_STOPS_KM.length - 1}
          step={1}
          tapToSeek
          onValueChange={(stopIndex) => onChange(RADIUS_STOPS_KM[stopIndex] ?? radiusKm)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Row aria-hidden justify="space-between" style={styles.limits}>
          <Text variant="metadata">{formatDistance(MIN_RADIUS_KM)}</Text>
          <Text variant="metadata">{formatDistance(MAX_RADIUS_KM)}</Text>
        </Row>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -10 },
  slider: { height: MIN_TOUCH_SIZE },
  limits: { marginTop: -8 },
});
