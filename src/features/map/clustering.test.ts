import { buildIncident } from '../../../dev/fake-api/builders';
import type { IncidentSummary } from '../../api/generated/types.gen';
import type { MapRegion } from '../../services/map';
import { buildClusterIndex, getExpansionRegion, queryClusters } from './clustering';
import { createClusterMarker } from './markers';

const VIEW_WIDTH = 390;
const WORLD = { latitude: 0, longitude: 0, latitudeDelta: 170, longitudeDelta: 360 };
const CONTINENT = { latitude: 0, longitude: 0, latitudeDelta: 110, longitudeDelta: 60 };
const KENYA = { latitude: 0, longitude: 37, latitudeDelta: 14, longitudeDelta: 10 };

function buildScatteredIncidents(count: number): IncidentSummary[] {
  return Array.from({ length: count }, (_, index) =>
    buildIncident({ lat: ((index * 7.31) % 140) - 70, lon: ((index * 137.5) % 360) - 180 }),
  );
}

function clusterIncidents(incidents: IncidentSummary[], region: MapRegion) {
  return queryClusters(buildClusterIndex(incidents), region, VIEW_WIDTH);
}

function listClusterKeys(incidents: IncidentSummary[], region: MapRegion): string[] {
  const { clusters } = clusterIncidents(incidents, region);
  return clusters.map((cluster) => createClusterMarker(cluster, jest.fn()).key);
}

function expandOnlyCluster(incidents: IncidentSummary[], region: MapRegion) {
  const index = buildClusterIndex(incidents);
  const [cluster] = queryClusters(index, region, VIEW_WIDTH).clusters;
  return getExpansionRegion(index, cluster!, region);
}

it('gives a cluster its count and highest level', () => {
  const incidents = [2, 5, 3].map((threatLevel) => buildIncident({ threatLevel }));

  const { clusters } = clusterIncidents(incidents, KENYA);

  expect(clusters).toMatchObject([{ incidentCount: 3, maxActiveLevel: 5 }]);
});

it("ignores closed incidents in a cluster's highest level", () => {
  const incidents = [
    buildIncident({ threatLevel: 5, status: 'closed' }),
    buildIncident({ threatLevel: 2 }),
  ];

  const { clusters } = clusterIncidents(incidents, KENYA);

  expect(clusters).toMatchObject([{ maxActiveLevel: 2 }]);
});

it('returns pins on both sides of longitude 180 when longitudeDelta is negative', () => {
  const incidents = [179.9, -179.9, 0].map((lon) => buildIncident({ lat: -16.8, lon }));
  const region = { latitude: -16.8, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 };

  const { singleIncidents } = clusterIncidents(incidents, region);

  expect(singleIncidents.map(({ lon }) => lon)).toEqual([179.9, -179.9]);
});

it.each([
  ['world', WORLD],
  ['continent', CONTINENT],
])('returns at most 100 markers for 5,000 incidents at %s zoom', (_name, region) => {
  const { clusters, singleIncidents } = clusterIncidents(buildScatteredIncidents(5000), region);

  expect(clusters.length + singleIncidents.length).toBeLessThanOrEqual(100);
});

it('accounts for all 5,000 incidents at world zoom', () => {
  const { clusters, singleIncidents } = clusterIncidents(buildScatteredIncidents(5000), WORLD);

  const clusteredCount = clusters.reduce((sum, { incidentCount }) => sum + incidentCount, 0);
  expect(clusteredCount + singleIncidents.length).toBe(5000);
});

it('keeps the marker keys of 5,000 incidents after a pan at world zoom', () => {
  const incidents = buildScatteredIncidents(5000);
  const expectedKeys = listClusterKeys(incidents, WORLD);

  const keys = listClusterKeys(incidents, { ...WORLD, longitude: 40 });

  expect(keys).toEqual(expectedKeys);
});

it("keeps a cluster's key when an incident is published elsewhere", () => {
  const incidents = [buildIncident(), buildIncident()];
  const expectedKeys = listClusterKeys(incidents, KENYA);

  const keys = listClusterKeys([buildIncident({ lat: 51, lon: 0 }), ...incidents], KENYA);

  expect(keys).toEqual(expectedKeys);
});

it('expands a cluster to a region that separates its incidents', () => {
  const incidents = [36.8, 36.81].map((lon) => buildIncident({ lon }));

  const region = expandOnlyCluster(incidents, KENYA);

  expect(clusterIncidents(incidents, region!).singleIncidents).toHaveLength(2);
});

it('returns no expansion region for incidents at the same point', () => {
  expect(expandOnlyCluster([buildIncident(), buildIncident()], KENYA)).toBeNull();
});

it('keeps incidents at the same point clustered at the closest zoom', () => {
  const point = { lat: 0, lon: 37 };
  const region = { ...KENYA, latitudeDelta: 0.0002, longitudeDelta: 0.0001 };

  const { clusters } = clusterIncidents([buildIncident(point), buildIncident(point)], region);

  expect(clusters).toMatchObject([{ incidentCount: 2 }]);
});
