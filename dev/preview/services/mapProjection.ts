import { geoMercator, geoPath, type ExtendedFeatureCollection } from 'd3-geo';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';
import type { Coordinates } from '../../../src/api/generated/types.gen';
import type { MapRegion } from '../../../src/services/map';

/** The projected point at the centre of the view, and the pixels per projected unit. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

const projection = geoMercator();
const UNITS_PER_DEGREE = (projection.scale() * Math.PI) / 180;
const topology = atlas as unknown as Parameters<typeof feature>[0];

export const buildPath = geoPath(projection);
const { features } = feature(topology, 'countries') as unknown as ExtendedFeatureCollection;
const outlines = features.map((country, id) => ({
  id,
  path: buildPath(country) ?? '',
  bounds: buildPath.bounds(country),
}));

/** The outlines within one view's size of the camera. Drawing all of them makes a drag slow. */
export function listNearbyOutlines({ x, y, scale }: Camera, { width, height }: Size) {
  return outlines.filter(
    ({ bounds: [[left, top], [right, bottom]] }) =>
      Math.max(left - x, x - right) * scale < width &&
      Math.max(top - y, y - bottom) * scale < height,
  );
}

export function projectPoint({ lat, lon }: Coordinates) {
  const [x, y] = projection([lon, lat]) ?? [0, 0];
  return { x, y };
}

/** The coordinates at an offset in pixels from the centre of the view. */
export function unprojectOffset(
  { x, y, scale }: Camera,
  offsetX: number,
  offsetY: number,
): Coordinates {
  const [lon, lat] = projection.invert?.([x + offsetX / scale, y + offsetY / scale]) ?? [0, 0];
  return { lat, lon };
}

export function fitCamera(region: MapRegion, { width, height }: Size): Camera {
  const { latitude, longitude: lon, latitudeDelta, longitudeDelta } = region;
  const north = projectPoint({ lat: latitude + latitudeDelta / 2, lon });
  const south = projectPoint({ lat: latitude - latitudeDelta / 2, lon });
  const scale = Math.min(width / (longitudeDelta * UNITS_PER_DEGREE), height / (south.y - north.y));
  return { x: north.x, y: (north.y + south.y) / 2, scale };
}

export function getVisibleRegion(camera: Camera, { width, height }: Size): MapRegion {
  const north = unprojectOffset(camera, 0, -height / 2);
  const south = unprojectOffset(camera, 0, height / 2);
  return {
    latitude: (north.lat + south.lat) / 2,
    longitude: north.lon,
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: width / camera.scale / UNITS_PER_DEGREE,
  };
}

/** Lines about 64 pixels apart, which show movement where no border is in view. */
export function buildGridPath({ x, y, scale }: Camera, { width, height }: Size): string {
  const step = 64 / 2 ** Math.round(Math.log2(scale));
  const extent = Math.ceil(Math.max(width, height) / scale / step) * step;
  let path = '';
  for (let offset = -extent; offset <= extent; offset += step) {
    path += `M${x - (x % step) + offset},${y - extent}v${2 * extent}`;
    path += `M${x - extent},${y - (y % step) + offset}h${2 * extent}`;
  }
  return path;
}
