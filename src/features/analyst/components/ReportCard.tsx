import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { AnalystIncident } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chevron, Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRecentTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import { describeIncidentStatus } from '../../incidents/status';
import { DeliveryStats } from './DeliveryStats';

const MIN_BUTTON_WIDTH = 100;

function describeLatestRevision(incident: AnalystIncident, timeZone: string): string {
  if (incident.status === 'updated') return `Update ${incident.updateCount}`;
  return describeIncidentStatus(incident, timeZone) ?? 'Published';
}

interface ReportCardProps {
  incident: AnalystIncident;
  onCloseIncident: () => void;
}

/** A published incident with its delivery report and, while it is live, its actions. */
export function ReportCard({ incident, onCloseIncident }: ReportCardProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const updateTime = formatRecentTime(incident.updatedAt, timeZone, useCurrentTime());
  const buttonStyle = useWrappingStyle(MIN_BUTTON_WIDTH);
  const { id: incidentId, title } = incident;

  return (
    <Card isHero>
      <Row justify="space-between" wrap>
        <RiskChip level={incident.threatLevel} />
        <Text variant="metadata">{`${describeLatestRevision(incident, timeZone)} · ${updateTime}`}</Text>
      </Row>
      <Touchable
        aria-label={`View ${title}. ${incident.locationLabel}`}
        onPress={() => navigation.navigate('IncidentDetail', { incidentId })}
        style={styles.summary}
      >
        <Text variant="cardTitle">{title}</Text>
        <Row gap={3}>
          <Icon name="map-marker-outline" size={15} color={colors.secondaryText} />
          <Text variant="metadata" style={styles.fill}>
            {incident.locationLabel}
          </Text>
          <Chevron />
        </Row>
      </Touchable>
      <DeliveryStats incidentId={incidentId} />
      {incident.status !== 'closed' && (
        <Row wrap align="stretch">
          <Button
            label="Update"
            accessibilityLabel={`Update ${title}`}
            icon="pencil-outline"
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate('IncidentEditor', { incidentId })}
            style={buttonStyle}
          />
          <Button
            label="Close"
            accessibilityLabel={`Close ${title}`}
            icon="check-circle-outline"
            variant="tonal"
            isCompact
            onPress={onCloseIncident}
            style={buttonStyle}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 }, fill: { flex: 1 } });
