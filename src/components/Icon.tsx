import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}

export function Chevron() {
  return <Icon name="chevron-right" color={useTheme().colors.outline} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  /** Gives the tile a threat level's colours instead of those of `tone`. */
  level?: number;
}

/** A coloured icon on a pale tile of the same hue. */
export function IconTile({ name, tone = 'primary', level }: IconTileProps) {
  const { tones, getLevelColors } = useTheme();
  const { fill, text } = level === undefined ? tones[tone] : getLevelColors(level);
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={name} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
