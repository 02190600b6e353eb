import Supercluster from 'supercluster';
import type { Coordinates, IncidentSummary } from '../../api/generated/types.gen';
import type { MapRegion } from '../../services/map';
import { fitRegion, getLongitudeSpan } from './regions';

/** With a highlighted incident, the map mounts at most 100 markers. */
const MAX_MARKER_COUNT = 99;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
/** Incidents that still overlap at this zoom level, within about 60 m, are never separated. */
const MAX_ZOOM = 17;
/** Markers just outside the view are mounted too, so that a short pan reveals them at once. */
const OVERSCAN_FACTOR = 1.6;
const MIN_EXPANDED_SPAN_KM = 0.3;

interface ClusterSummary {
  /** Identifies the cluster across rebuilds of the index, which Supercluster's own id does not. */
  minIncidentId: string;
  /** The highest level of the incidents that are not closed, or 0 if all are. */
  maxActiveLevel: number;
}

export interface IncidentCluster extends ClusterSummary {
  id: number;
  point: Coordinates;
  incidentCount: number;
}

type ClusterIndex = Supercluster<IncidentSummary, ClusterSummary>;

export function buildClusterIndex(incidents: IncidentSummary[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    map: ({ id, status, threatLevel }) => ({
      minIncidentId: id,
      maxActiveLevel: status === 'closed' ? 0 : threatLevel,
    }),
    reduce(summary, { minIncidentId, maxActiveLevel }) {
      if (minIncidentId < summary.minIncidentId) summary.minIncidentId = minIncidentId;
      summary.maxActiveLevel = Math.max(summary.maxActiveLevel, maxActiveLevel);
    },
  });
  return index.load(
    incidents.map((incident) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [incident.lon, incident.lat] },
      properties: incident,
    })),
  );
}

function queryFeatures(index: ClusterIndex, region: MapRegion, viewWidth: number) {
  const { latitude, longitude } = region;
  const longitudeSpan = getLongitudeSpan(region);
  const halfWidth = (longitudeSpan * OVERSCAN_FACTOR) / 2;
  const halfHeight = (region.latitudeDelta * OVERSCAN_FACTOR) / 2;
  const queryZoom = (zoom: number) =>
    index.getClusters(
      [longitude - halfWidth, latitude - halfHeight, longitude + halfWidth, latitude + halfHeight],
      zoom,
    );

  let zoom = Math.min(MAX_ZOOM, Math.log2((360 / longitudeSpan) * (viewWidth / TILE_SIZE)));
  let features = queryZoom(zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = queryZoom(zoom);
  }
  return features;
}

/** The clusters and single incidents to draw for `region`, in a view `viewWidth` points wide. */
export function queryClusters(index: ClusterIndex, region: MapRegion, viewWidth: number) {
  const clusters: IncidentCluster[] = [];
  const singleIncidents: IncidentSummary[] = [];
  for (const { properties, geometry } of queryFeatures(index, region, viewWidth)) {
    if ('cluster' in properties) {
      const {
        cluster_id: id,
        point_count: incidentCount,
        minIncidentId,
        maxActiveLevel,
      } = properties;
      const [lon, lat] = geometry.coordinates as [number, number];
      clusters.push({ id, point: { lat, lon }, incidentCount, minIncidentId, maxActiveLevel });
    } else {
      singleIncidents.push(properties);
    }
  }
  return { clusters, singleIncidents };
}

export function listClusterIncidents(
  index: ClusterIndex,
  { id }: IncidentCluster,
): IncidentSummary[] {
  return index.getLeaves(id, Infinity).map(({ properties }) => properties);
}

/** A closer view of the cluster's incidents, or null if no zoom level separates them. */
export function getExpansionRegion(
  index: ClusterIndex,
  cluster: IncidentCluster,
  visibleRegion: MapRegion,
): MapRegion | null {
  if (index.getClusterExpansionZoom(cluster.id) > MAX_ZOOM) return null;
  const region = fitRegion(listClusterIncidents(index, cluster), MIN_EXPANDED_SPAN_KM);
  // A wide cluster can fill the present view, and a tap must still zoom in.
  return {
    ...region,
    latitudeDelta: Math.min(region.latitudeDelta, visibleRegion.latitudeDelta / 2),
    longitudeDelta: Math.min(region.longitudeDelta, getLongitudeSpan(visibleRegion) / 2),
  };
}
