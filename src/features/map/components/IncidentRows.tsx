import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VirtualList } from '../../../components/VirtualList';
import { describeLevel } from '../../../format/levels';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { spacing, useTheme } from '../../../theme';
import { describeIncidentStatus } from '../../incidents/status';

function IncidentRow({ incident, onPress }: { incident: IncidentSummary; onPress: () => void }) {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const { title, threatLevel, locationLabel, occurredAt, status } = incident;
  const statusText = describeIncidentStatus(incident, timeZone);
  const timeText = formatLocalTime(occurredAt, timeZone);
  const labelParts = [title, describeLevel(threatLevel), statusText, locationLabel, timeText];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={12}>
        <Text
          variant="bodyStrong"
          color={status === 'closed' ? colors.secondaryText : undefined}
          style={styles.title}
        >
          {title}
        </Text>
        <RiskChip level={threatLevel} />
      </Row>
      <Text variant="metadata">
        {[status === 'closed' && statusText, locationLabel, timeText].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

interface IncidentRowsProps {
  incidents: IncidentSummary[];
  header: ReactElement | null;
  isScrollEnabled: boolean;
  onOpenIncident: (incidentId: string) => void;
  onRefresh: () => PromiseLike<unknown>;
}

export function IncidentRows({
  incidents,
  header,
  isScrollEnabled,
  onOpenIncident,
  onRefresh,
}: IncidentRowsProps) {
  return (
    <VirtualList
      scrollResetKey={isScrollEnabled}
      data={incidents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <IncidentRow incident={item} onPress={() => onOpenIncident(item.id)} />
      )}
      ListHeaderComponent={header}
      hasDividers
      scrollEnabled={isScrollEnabled}
      onRefresh={onRefresh}
    />
  );
}

export function IncidentRowsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap={12} style={styles.skeletonRow}>
          <Column flex={1} gap={8}>
            <SkeletonBlock width="90%" height={16} />
            <SkeletonBlock width="65%" height={12} />
          </Column>
          <SkeletonBlock width={80} height={28} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: 2 },
  title: { flex: 1 },
  skeletonRow: { height: 54, paddingHorizontal: spacing.gutter },
});
