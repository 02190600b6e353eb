import { fitRegion, getRegionAround, isInRegion } from './regions';

const NAIROBI = { lat: -1.29, lon: 36.82 };
const LAGOS = { lat: 6.45, lon: 3.4 };

it('fits a region around all points', () => {
  const region = fitRegion([NAIROBI, LAGOS], 100);

  expect([NAIROBI, LAGOS].map((point) => isInRegion(point, region))).toEqual([true, true]);
});

it('centres on the median point when no view can show all points', () => {
  const region = fitRegion([{ lat: 35.7, lon: 139.7 }, { lat: 40.7, lon: -74 }, NAIROBI], 100);

  expect(region).toMatchObject({ latitude: NAIROBI.lat, longitude: NAIROBI.lon });
});

it('keeps a region around a pole within valid coordinates', () => {
  const { latitude, latitudeDelta, longitudeDelta } = getRegionAround({ lat: 90, lon: 0 }, 1400);

  expect(latitude + latitudeDelta / 2).toBeLessThan(90);
  expect(longitudeDelta).toBeLessThan(360);
});

it.each([
  [179.5, true],
  [-179.5, true],
  [178, false],
])('tests longitude %d against a region across the antimeridian: %s', (lon, expected) => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 };

  expect(isInRegion({ lat: 0, lon }, region)).toBe(expected);
});
