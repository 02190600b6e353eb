import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { SegmentType, TripSegment } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Chevron, Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { TimelineEntry } from '../../../components/Timeline';
import { Touchable } from '../../../components/Touchable';
import { useTimeZone } from '../../../store/hooks';
import { spacing, useTheme } from '../../../theme';
import { describeSegment } from '../segments';

const ICON_BY_TYPE: Record<SegmentType, IconName> = {
  flight: 'airplane',
  hotel: 'bed-outline',
  rail: 'train',
  car: 'car-outline',
};

function Segment({ segment }: { segment: TripSegment }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { start, title, summary, end } = describeSegment(segment, useTimeZone());
  const { city } = segment;

  const content = (
    <>
      <Text variant="metadata">{start}</Text>
      <Row gap={2}>
        <Row flex={1} gap={2} justify="space-between" wrap>
          <Text variant="bodyStrong" style={styles.shrinking}>
            {title}
          </Text>
          {city && <RiskChip level={city.riskLevel} />}
        </Row>
        {city && <Chevron />}
      </Row>
      <Row gap={4}>
        <Icon name={ICON_BY_TYPE[segment.type]} size={16} color={colors.secondaryText} />
        <Text variant="metadata" style={styles.shrinking}>
          {summary}
        </Text>
      </Row>
      {end !== undefined && <Text variant="metadata">{end}</Text>}
    </>
  );

  if (!city)
    return (
      <View accessible style={styles.segment}>
        {content}
      </View>
    );
  return (
    <Touchable
      onPress={() => navigation.navigate('CityDetail', { cityId: city.id })}
      style={styles.segment}
    >
      {content}
    </Touchable>
  );
}

export function Itinerary({ segments }: { segments: TripSegment[] }) {
  return (
    <Card title="Itinerary" style={styles.card}>
      <View>
        {segments.map((segment, index) => (
          <TimelineEntry key={index} isLast={index === segments.length - 1}>
            <Segment segment={segment} />
          </TimelineEntry>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  segment: { gap: 2, paddingBottom: 4 },
  shrinking: { flexShrink: 1 },
});
