import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a value or a character count. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Field({ label, accessory, hint, error, children }: FieldProps) {
  const { colors } = useTheme();
  return (
    <Column gap={6}>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{label}</Text>
        {accessory}
      </Row>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="metadata" color={colors.error}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="metadata">{hint}</Text>}
    </Column>
  );
}
