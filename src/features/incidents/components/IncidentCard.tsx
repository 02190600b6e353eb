import { StyleSheet, View } from 'react-native';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeLevel } from '../../../format/levels';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { radii, useTheme } from '../../../theme';
import { describeIncidentStatus } from '../status';

interface IncidentCardProps {
  incident: IncidentSummary;
  isUnread?: boolean;
  /** Draws a border, for use inside a card. */
  isOutlined?: boolean;
  /** Replaces the incident's location label, for example with a distance. */
  locationText?: string;
  /** Replaces the time at which the incident occurred. */
  trailingText?: string;
  onPress: () => void;
}

export function IncidentCard({
  incident,
  isUnread = false,
  isOutlined = false,
  locationText = incident.locationLabel,
  trailingText,
  onPress,
}: IncidentCardProps) {
  const { colors, getLevelColors } = useTheme();
  const timeZone = useTimeZone();
  const statusText = describeIncidentStatus(incident, timeZone);
  const detailText = trailingText ?? formatLocalTime(incident.occurredAt, timeZone);
  const stripeColor =
    incident.status === 'closed' ? colors.outline : getLevelColors(incident.threatLevel).solid;
  const labelParts = [
    isUnread && 'Unread',
    incident.title,
    describeLevel(incident.threatLevel),
    statusText,
    locationText,
    detailText,
  ];

  return (
    <Touchable
      hasRipple
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[
        styles.card,
        isOutlined && styles.outlined,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Row>
        <RiskChip level={incident.threatLevel} />
        <Text variant="metadata" style={styles.status}>
          {statusText}
        </Text>
        {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
      </Row>
      <Text variant={isUnread ? 'bodyStrong' : 'body'} style={styles.title}>
        {incident.title}
      </Text>
      <Row justify="space-between" wrap style={styles.details}>
        <Row gap={3} style={styles.location}>
          <Icon name="map-marker-outline" size={15} color={colors.secondaryText} />
          <Text variant="metadata" style={styles.location}>
            {locationText}
          </Text>
        </Row>
        <Text variant="metadata">{detailText}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingLeft: 18, gap: 6, borderRadius: radii.alertCard, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderRadius: radii.alertCard + 1 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  status: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: 5 },
  title: { fontSize: 16 },
  details: { rowGap: 2 },
  location: { flexShrink: 1 },
});
