import { findNearestStopIndex, RADIUS_STOPS_KM } from './radius';

it.each([
  [5, 5],
  [37, 40],
  [500, 500],
])('places a radius of %d km at the %d km stop', (radiusKm, expectedStopKm) => {
  expect(RADIUS_STOPS_KM[findNearestStopIndex(radiusKm)]).toBe(expectedStopKm);
});
