import type { IncidentSummary } from '../../api/generated/types.gen';
import { describeLevel } from '../../format/levels';
import { formatCount } from '../../format/text';
import type { MapMarker } from '../../services/map';
import type { IncidentCluster } from './clustering';
import { ClusterPin, IncidentPin } from './components/Pins';

/** Above the other markers, which stack by level from 0 for closed incidents. */
const HIGHLIGHT_Z_INDEX = 6;

export function createIncidentMarker(
  { id, title, lat, lon, threatLevel, status }: IncidentSummary,
  { isHighlighted, onPress }: { isHighlighted: boolean; onPress: () => void },
): MapMarker {
  const isClosed = status === 'closed';
  const activeLevel = isClosed ? 0 : threatLevel;
  return {
    key: `incident:${id}:${threatLevel}:${isClosed}:${isHighlighted}`,
    point: { lat, lon },
    label: `Pin: ${title}. ${describeLevel(threatLevel)}${isClosed ? '. Closed' : ''}`,
    content: (
      <IncidentPin threatLevel={threatLevel} isClosed={isClosed} isHighlighted={isHighlighted} />
    ),
    zIndex: isHighlighted ? HIGHLIGHT_Z_INDEX : activeLevel,
    onPress,
  };
}

export function createClusterMarker(
  { point, incidentCount, minIncidentId, maxActiveLevel }: IncidentCluster,
  onPress: () => void,
): MapMarker {
  const isClosed = maxActiveLevel === 0;
  const levelText = isClosed ? 'All closed' : `Highest: ${describeLevel(maxActiveLevel)}`;
  return {
    key: `cluster:${minIncidentId}:${incidentCount}:${maxActiveLevel}`,
    point,
    label: `Group of ${formatCount(incidentCount, 'incident')}. ${levelText}`,
    content: (
      <ClusterPin incidentCount={incidentCount} threatLevel={maxActiveLevel} isClosed={isClosed} />
    ),
    zIndex: maxActiveLevel,
    onPress,
  };
}
