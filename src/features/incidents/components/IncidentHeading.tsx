import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';

interface IncidentHeadingProps {
  title: string;
  /** Omitted for a closed incident, whose level no longer applies. */
  threatLevel?: number;
  statusText?: string;
  children?: ReactNode;
}

export function IncidentHeading({
  title,
  threatLevel,
  statusText,
  children,
}: IncidentHeadingProps) {
  return (
    <Column gap={6} style={styles.heading}>
      {threatLevel !== undefined && (
        <Row wrap>
          <RiskChip level={threatLevel} />
          <Text variant="metadata">{statusText}</Text>
        </Row>
      )}
      <Text role="heading" variant="sheetTitle">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4 } });
