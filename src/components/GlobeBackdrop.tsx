import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

/** A blue gradient with a globe, which fills its parent. */
export function GlobeBackdrop({ placement }: { placement: 'bottom' | 'right' }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.brandDeep, colors.brand]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      <Image source={require('../../assets/globe.png')} style={styles[placement]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', pointerEvents: 'none' },
  bottom: { position: 'absolute', top: '38%', right: -100, width: 550, height: 550 },
  right: { position: 'absolute', top: 14, right: -44, width: 270, height: 270 },
});
