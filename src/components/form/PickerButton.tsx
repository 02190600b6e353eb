import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { useInputBoxStyle } from './Input';

interface PickerButtonProps {
  /** For screen readers: the field's name and its value. */
  label: string;
  leading: ReactNode;
  hasError?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** Looks like an Input, and opens a picker. */
export function PickerButton({ label, leading, hasError, onPress, children }: PickerButtonProps) {
  const { colors } = useTheme();
  const boxStyle = useInputBoxStyle(hasError);
  return (
    <Touchable aria-label={label} onPress={onPress} style={boxStyle}>
      {leading}
      <Column flex={1} style={styles.value}>
        {children}
      </Column>
      <Icon name="chevron-down" color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { paddingVertical: 8 } });
