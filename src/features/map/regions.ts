import type { Coordinates } from '../../api/generated/types.gen';
import type { MapRegion } from '../../services/map';

export const KM_PER_DEGREE = 111.2;
/** Where the Mercator projection of both map providers ends. */
const MAX_LATITUDE = 85;
/** Leaves room for the markers at the edges of a fitted region. */
const FIT_MARGIN_FACTOR = 1.5;

/** About the widest view that a phone's map allows: it cannot show the whole world. */
export const OVERVIEW_REGION: MapRegion = {
  latitude: 18,
  longitude: 20,
  latitudeDelta: 80,
  longitudeDelta: 90,
};

function createRegion(
  { lat, lon }: Coordinates,
  latitudeDelta: number,
  longitudeDelta: number,
): MapRegion {
  const maxCenterLatitude = MAX_LATITUDE - latitudeDelta / 2;
  const latitude = Math.max(-maxCenterLatitude, Math.min(maxCenterLatitude, lat));
  return { latitude, longitude: lon, latitudeDelta, longitudeDelta };
}

/** A square region whose sides are `spanKm` long. */
export function getRegionAround(center: Coordinates, spanKm: number): MapRegion {
  const latitudeDelta = spanKm / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.lat * Math.PI) / 180);
  return createRegion(
    center,
    latitudeDelta,
    Math.min(longitudeDelta, OVERVIEW_REGION.longitudeDelta),
  );
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: (max - min) * FIT_MARGIN_FACTOR };
}

/** A region that shows all `points`, or the widest view around the median one if none can. */
export function fitRegion(points: Coordinates[], minSpanKm: number): MapRegion {
  const pointsByLongitude = [...points].sort((first, second) => first.lon - second.lon);
  const medianPoint = pointsByLongitude[Math.floor(points.length / 2)];
  if (!medianPoint) return OVERVIEW_REGION;

  const latitudes = getRange(points.map(({ lat }) => lat));
  const longitudes = getRange(points.map(({ lon }) => lon));
  const { latitudeDelta, longitudeDelta } = OVERVIEW_REGION;
  if (latitudes.span > latitudeDelta || longitudes.span > longitudeDelta) {
    return createRegion(medianPoint, latitudeDelta, longitudeDelta);
  }

  const minSpan = minSpanKm / KM_PER_DEGREE;
  return createRegion(
    { lat: latitudes.center, lon: longitudes.center },
    Math.max(latitudes.span, minSpan),
    Math.max(longitudes.span, minSpan),
  );
}

/** The region's width in degrees, which is positive also across the antimeridian. */
export function getLongitudeSpan({ longitudeDelta }: MapRegion): number {
  return longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
}

export function isInRegion({ lat, lon }: Coordinates, region: MapRegion): boolean {
  const longitudeOffset = Math.abs(lon - region.longitude);
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.min(longitudeOffset, 360 - longitudeOffset) <= getLongitudeSpan(region) / 2
  );
}
