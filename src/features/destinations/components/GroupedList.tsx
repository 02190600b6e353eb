import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { selectFetchTime, selectIsPageSaved } from '../../../api/cacheIndex';
import { SectionLabel } from '../../../components/SectionLabel';
import { VirtualList } from '../../../components/VirtualList';
import { useAppSelector, useIsOnline } from '../../../store/hooks';
import { radii, spacing, useTheme } from '../../../theme';
import type { Destination } from '../destination';
import type { DestinationGroup } from '../groups';
import { getPageUrl } from '../offlinePages';
import { useOpenDestination } from '../useOpenDestination';
import { DestinationRow } from './DestinationRow';

interface RowItem {
  groupTitle: string;
  destination: Destination;
  isFirst: boolean;
  isLast: boolean;
}

/** A string is a group's title. */
type ListItem = string | RowItem;

function listItems(groups: DestinationGroup[]): ListItem[] {
  return groups.flatMap(({ title, destinations }) => [
    title,
    ...destinations.map((destination, index) => ({
      groupTitle: title,
      destination,
      isFirst: index === 0,
      isLast: index === destinations.length - 1,
    })),
  ]);
}

/** One row of a group. Together, a group's rows draw one card. */
function GroupRow({ item: { destination, isFirst, isLast } }: { item: RowItem }) {
  const { colors } = useTheme();
  const openDestination = useOpenDestination();
  const isOnline = useIsOnline();
  const url = getPageUrl(destination);
  const isSaved = useAppSelector((state) => selectIsPageSaved(state, url));
  const isCached = useAppSelector((state) => selectFetchTime(state, url) !== undefined);

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <DestinationRow
        destination={destination}
        // A page that is only cached can be evicted until the phone goes offline.
        isAvailableOffline={isOnline ? isSaved : isCached}
        onPress={() => openDestination(destination)}
      />
    </View>
  );
}

function renderItem({ item }: { item: ListItem }) {
  if (typeof item !== 'string') return <GroupRow item={item} />;
  return (
    <View style={styles.title}>
      <SectionLabel>{item}</SectionLabel>
    </View>
  );
}

interface GroupedListProps {
  groups: DestinationGroup[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  emptyState: ReactElement;
  onRefresh: () => PromiseLike<unknown>;
}

export function GroupedList({ groups, filterKey, emptyState, onRefresh }: GroupedListProps) {
  return (
    <VirtualList
      scrollResetKey={filterKey}
      data={listItems(groups)}
      keyExtractor={(item) =>
        typeof item === 'string' ? item : `${item.groupTitle}/${item.destination.id}`
      }
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: 10 },
  row: { paddingHorizontal: spacing.gutter },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.cardGap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
