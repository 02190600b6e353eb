import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { NearbyIncident, NearbyIncidentList } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { MessageCard, QueryErrorCard } from '../../../components/states/MessageCard';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { CardListSkeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../format/text';
import { useIsOnline } from '../../../store/hooks';
import { useIsAlertUnread } from '../../alerts/useIsAlertUnread';
import { IncidentCard } from '../../incidents/components/IncidentCard';
import { useLocation } from '../../location/useLocation';

const COLLAPSED_INCIDENT_COUNT = 5;

interface NearbyIncidentsProps {
  query: QueryStatus & { data?: NearbyIncidentList };
}

function NearbyIncidentCard({ incident, isStale }: { incident: NearbyIncident; isStale: boolean }) {
  const navigation = useNavigation();
  const isUnread = useIsAlertUnread(incident.alert);
  const distanceKm = isStale ? null : incident.distanceKm;
  return (
    <IncidentCard
      incident={incident}
      isUnread={isUnread}
      locationText={distanceKm === null ? undefined : `${formatDistance(distanceKm)} away`}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    />
  );
}

function NearbyIncidentCards({ query }: NearbyIncidentsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { storedLocation, isUnavailable } = useLocation();
  const isOnline = useIsOnline();
  const incidents = query.data?.items;

  if (!storedLocation) {
    return (
      <MessageCard
        icon="map-search-outline"
        tone="neutral"
        title="Nearby incidents need a location"
        message="Until then, the map shows what is happening worldwide."
      />
    );
  }
  if (!incidents) {
    if (!query.error) return <CardListSkeleton cardCount={2} />;
    return <QueryErrorCard title="Couldn't load nearby incidents" query={query} />;
  }

  // The user may have moved since a stale reply, so it gives no distance and no all-clear.
  const isStale = !isOnline || isUnavailable || query.error !== undefined;
  if (incidents.length === 0) {
    return (
      <MessageCard
        icon={isStale ? 'history' : 'shield-check-outline'}
        tone={isStale ? 'neutral' : 'success'}
        title={isStale ? 'Nothing at the last check' : 'Nothing reported nearby'}
        message="Open incidents within 100 km show here."
      />
    );
  }

  const shownIncidents = isExpanded ? incidents : incidents.slice(0, COLLAPSED_INCIDENT_COUNT);
  const hiddenCount = incidents.length - shownIncidents.length;
  return (
    <>
      {shownIncidents.map((incident) => (
        <NearbyIncidentCard key={incident.id} incident={incident} isStale={isStale} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="tonal"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function NearbyIncidents({ query }: NearbyIncidentsProps) {
  const navigation = useNavigation();
  return (
    <>
      <Row justify="space-between" wrap style={styles.titleRow}>
        <Text role="heading" variant="cardTitle">
          Near you
        </Text>
        <Button label="Open map" variant="link" onPress={() => navigation.navigate('Map')} />
      </Row>
      <NearbyIncidentCards query={query} />
    </>
  );
}

const styles = StyleSheet.create({ titleRow: { paddingHorizontal: 4, marginVertical: -8 } });
