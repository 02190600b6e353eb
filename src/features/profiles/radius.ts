/** The slider's stops. They grow geometrically, so 10 km is as easy to choose as 300 km. */
export const RADIUS_STOPS_KM = [
  5, 6, 8, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 150, 200, 250, 300, 400, 500,
];

export const MIN_RADIUS_KM = Math.min(...RADIUS_STOPS_KM);
export const MAX_RADIUS_KM = Math.max(...RADIUS_STOPS_KM);

export function findNearestStopIndex(radiusKm: number): number {
  const differences = RADIUS_STOPS_KM.map((stopKm) => Math.abs(stopKm - radiusKm));
  return differences.indexOf(Math.min(...differences));
}
