import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Trip } from '../../../api/generated/types.gen';
import { Column } from '../../../components/Layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../theme';
import { Itinerary } from './Itinerary';
import { TripCard } from './TripCard';

interface TripListProps {
  trips: Trip[];
  now: Date;
  emptyState: ReactElement;
  renderActions: (trip: Trip) => ReactNode;
  onRefresh: () => PromiseLike<unknown>;
}

export function TripList({ trips, now, emptyState, renderActions, onRefresh }: TripListProps) {
  if (trips.length === 0) return <ScrollContent onRefresh={onRefresh}>{emptyState}</ScrollContent>;

  return (
    <VirtualList
      data={trips}
      keyExtractor={({ id }) => id}
      renderItem={({ item: trip }) => (
        <Column gap={spacing.cardGap} style={styles.trip}>
          {/* The key keeps a recycled row from inheriting another trip's busy action. */}
          <TripCard key={trip.id} trip={trip} now={now} actions={renderActions(trip)} />
          <Itinerary segments={trip.segments} />
        </Column>
      )}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({ trip: { paddingBottom: 24 } });
