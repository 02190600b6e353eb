import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { useScrollProps } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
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

/** FlashList passes the adjacent items to its separator, which Divider would forward to a View. */
function RowSeparator() {
  return <Divider />;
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
  const scrollProps = useScrollProps(isScrollEnabled ? onRefresh : undefined);
  const listRef = useRef<FlashListRef<IncidentSummary>>(null);
  useEffect(() => {
    if (!isScrollEnabled) listRef.current?.scrollToTop();
  }, [isScrollEnabled]);

  return (
    <FlashList
      ref={listRef}
      data={incidents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <IncidentRow incident={item} onPress={() => onOpenIncident(item.id)} />
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={RowSeparator}
      scrollEnabled={isScrollEnabled}
      // A more severe incident that comes into view must appear, not be inserted above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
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
