import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { useServices } from '../../../services/DeviceServices';
import type { MapRegion, MapSurfaceProps } from '../../../services/map';
import {
  buildClusterIndex,
  getExpansionRegion,
  listClusterIncidents,
  queryClusters,
  type IncidentCluster,
} from '../clustering';
import { createClusterMarker, createIncidentMarker } from '../markers';

interface IncidentMapProps extends Pick<
  MapSurfaceProps,
  'cameraRegion' | 'userPosition' | 'padding' | 'onRegionChange'
> {
  incidents: IncidentSummary[];
  /** Highlighted, and never part of a cluster. */
  focusedIncident: IncidentSummary | undefined;
  visibleRegion: MapRegion;
  onOpenIncident: (incidentId: string) => void;
  onMoveCamera: (region: MapRegion) => void;
  /** Called for a tapped cluster whose incidents no zoom level separates. */
  onSelectIncidents: (incidentIds: Set<string>) => void;
}

export function IncidentMap({
  incidents,
  focusedIncident,
  visibleRegion,
  onOpenIncident,
  onMoveCamera,
  onSelectIncidents,
  ...surfaceProps
}: IncidentMapProps) {
  const { MapSurface } = useServices();
  const { width } = useWindowDimensions();
  const index = useMemo(() => buildClusterIndex(incidents), [incidents]);
  const { clusters, singleIncidents } = queryClusters(index, visibleRegion, width);

  function expandCluster(cluster: IncidentCluster) {
    const region = getExpansionRegion(index, cluster, visibleRegion);
    if (region) onMoveCamera(region);
    else onSelectIncidents(new Set(listClusterIncidents(index, cluster).map(({ id }) => id)));
  }

  const pinnedIncidents = focusedIncident ? [focusedIncident, ...singleIncidents] : singleIncidents;
  const markers = [
    ...clusters.map((cluster) => createClusterMarker(cluster, () => expandCluster(cluster))),
    ...pinnedIncidents.map((incident) =>
      createIncidentMarker(incident, {
        isHighlighted: incident === focusedIncident,
        onPress: () => onOpenIncident(incident.id),
      }),
    ),
  ];
  return <MapSurface label="Incident map" markers={markers} {...surfaceProps} />;
}
