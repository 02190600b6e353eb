import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme, type Theme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors({ colors, tones }: Theme) {
  return {
    filled: { fill: colors.primary, text: colors.onPrimary },
    tonal: tones.primary,
    link: { fill: 'transparent', text: colors.primary },
    emergency: { fill: colors.emergency, text: colors.onEmergency },
    danger: tones.danger,
    success: tones.success,
  };
}

export interface ButtonProps {
  label: string;
  /** Omit it to show a completed action, which is then plain text in a button's shape. */
  onPress?: () => void;
  icon?: IconName;
  variant?: keyof ReturnType<typeof getVariantColors>;
  isCompact?: boolean;
  /** Takes a share of the free width in a wrapping Row. */
  isFlexible?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  isCompact = variant === 'link',
  isFlexible = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { fill, text } = getVariantColors(useTheme())[variant];
  const buttonStyle = [
    styles.button,
    isCompact && styles.compact,
    isFlexible && styles.flexible,
    variant === 'link' && styles.link,
    isDisabled && styles.disabled,
    { backgroundColor: fill },
    style,
  ];
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <Text
        variant="bodyStrong"
        color={text}
        align="center"
        style={isCompact ? styles.compactLabel : styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={buttonStyle}>{content}</View>;
  return (
    <Touchable
      hasRipple={variant !== 'link'}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={buttonStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  flexible: { flexGrow: 1, maxWidth: '100%' },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 16 },
  compactLabel: { flexShrink: 1, fontSize: 14 },
});
