import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../format/text';
import { usePolling } from '../../../hooks/usePolling';
import { useTheme } from '../../../theme';
import { useGetDeliveryReportQuery } from '../endpoints';
import { formatPushDelay } from '../timing';

const POLLING_INTERVAL_MS = 5000;

interface StatProps {
  label: string;
  value: number | null | undefined;
  formatValue?: (value: number) => string;
  color?: string;
}

function Stat({ label, value, formatValue = formatNumber, color }: StatProps) {
  const text = typeof value === 'number' ? formatValue(value) : undefined;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${text ?? 'none yet'}`}
      align="center"
      style={styles.stat}
    >
      <Text variant="sheetTitle" color={color}>
        {text ?? '–'}
      </Text>
      <Text variant="metadata" color={color}>
        {label}
      </Text>
    </Column>
  );
}

/** The delivery report of the incident's latest revision. */
export function DeliveryStats({ incidentId }: { incidentId: string }) {
  const { colors } = useTheme();
  const query = useGetDeliveryReportQuery(incidentId, usePolling(POLLING_INTERVAL_MS));
  const report = query.currentData;

  return (
    <>
      {/* Two groups, so that a narrow card never wraps a single figure. */}
      <Row gap={12} wrap>
        <Row gap={12} wrap style={styles.firstGroup}>
          <Stat label="Alerted" value={report?.alertedCount} />
          <Stat label="Pushed" value={report?.pushedCount} />
          <Stat
            label="Failed"
            value={report?.failedCount}
            color={report?.failedCount ? colors.error : undefined}
          />
        </Row>
        <Row gap={12} wrap style={styles.secondGroup}>
          <Stat label="Read" value={report?.readCount} />
          <Stat label="Last push" value={report?.lastPushDelayMs} formatValue={formatPushDelay} />
        </Row>
      </Row>
      {query.error && (
        <Banner
          tone="caution"
          icon="sync-alert"
          message="Couldn't refresh the delivery report."
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  firstGroup: { flexGrow: 3, flexShrink: 1 },
  secondGroup: { flexGrow: 2, flexShrink: 1 },
});
