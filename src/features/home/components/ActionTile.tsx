import { StyleSheet } from 'react-native';
import { IconTile, type IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { radii, useTheme, type Tone } from '../../../theme';

export const MIN_TILE_WIDTH = 136;

export interface ActionTileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** Puts the icon above the text, for a grid of tiles. */
  isStacked?: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, tone, title, subtitle, isStacked, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  const widthStyle = useWrappingStyle(MIN_TILE_WIDTH);
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable
      hasRipple
      aria-label={`${title}. ${subtitle}`}
      onPress={onPress}
      style={[
        styles.tile,
        isStacked ? [styles.stacked, widthStyle] : styles.inline,
        { backgroundColor: colors.surface },
      ]}
    >
      {(isStacked || !isNarrowWindow) && <IconTile name={icon} tone={tone} />}
      <Column style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="metadata">{subtitle}</Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, gap: 10 },
  stacked: { padding: 14 },
  inline: {
    minHeight: 72,
    padding: 12,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flexShrink: 1 },
});
