import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, radii, useTheme } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.emergency }]}>
      <Text
        variant="caption"
        color={colors.onEmergency}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
