import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, radii, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** The outlined box of a text input, also for controls that open a picker. */
export function useInputBoxStyle(hasError = false, isFocused = false) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.error : validBorderColor;
  const boxShadow = isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  return [styles.box, { backgroundColor: colors.surface, borderColor, boxShadow }];
}

export function Input({
  label,
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(hasError, isFocused);

  return (
    <Row style={[boxStyle, Boolean(trailing) && styles.boxWithTrailing]}>
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        // iOS moves a multiline input above the keyboard only if it grows instead of scrolling.
        scrollEnabled={!props.multiline}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  boxWithTrailing: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
