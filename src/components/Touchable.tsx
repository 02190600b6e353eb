import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  /** For a rounded surface: a press tints it, within its corners, instead of dimming it. */
  hasRipple?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

/** The base of everything tappable: a button role and a pressed state. */
export function Touchable({ hasRipple, style, onPress, children, ...props }: TouchableProps) {
  const sharedProps = { role: 'button' as const, onPress: () => onPress(), ...props };
  return hasRipple ? (
    <TouchableRipple borderless style={style} {...sharedProps}>
      <>{children}</>
    </TouchableRipple>
  ) : (
    <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...sharedProps}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
