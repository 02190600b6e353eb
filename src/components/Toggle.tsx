import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Draws the track grey while on, for a setting that has no effect at present. */
  isMuted?: boolean;
}

export function Toggle({ label, value, onChange, isMuted }: ToggleProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const trackColor = value && !isMuted ? colors.brand : colors.outline;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onBrand }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
