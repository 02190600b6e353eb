import { buildClusterIndex, queryClusters } from '../src/features/map/clustering';
import demoIncidents from './demo-data/incidents.json';
import { buildIncident } from './fake-api/builders';

const VIEW_WIDTH = 390;
const SPANS_DEGREES = [0.2, 2, 20, 120];

const regions = demoIncidents.flatMap(({ lat, lon }) =>
  SPANS_DEGREES.map((span) => ({
    latitude: lat,
    longitude: lon,
    latitudeDelta: span,
    longitudeDelta: span,
  })),
);

for (const incidentCount of [50, 5000]) {
  const incidents = Array.from({ length: incidentCount }, (_, index) => {
    const { lat, lon } = demoIncidents[index % demoIncidents.length]!;
    return buildIncident({ lat: lat + Math.sin(index) * 2, lon: lon + Math.cos(index * 7) * 2 });
  });

  const buildStartMs = performance.now();
  const clusterIndex = buildClusterIndex(incidents);
  const queryStartMs = performance.now();
  for (const region of regions) queryClusters(clusterIndex, region, VIEW_WIDTH);
  const panMs = (performance.now() - queryStartMs) / regions.length;

  const buildMs = queryStartMs - buildStartMs;
  console.log(
    `Cluster ${incidentCount}: ${buildMs.toFixed(0)} ms once, ${panMs.toFixed(2)} ms a pan`,
  );
}
