import { StyleSheet, View } from 'react-native';
import { floatingShadow, radii, useTheme } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  badgeCount?: number;
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  isFloating,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFloating && floatingShadow, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={24} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 46,
    height: 46,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -4, right: -4 },
});
