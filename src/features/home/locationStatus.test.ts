import type { StoredLocation } from '../../api/generated/types.gen';
import { describeLocation, getLocationStatus, type LocationState } from './locationStatus';

function buildLocation(countryCode: string | null, cityDistanceKm?: number): StoredLocation {
  return {
    countryCode,
    nearestCity: cityDistanceKm ? { id: 'id', name: 'Mombasa', distanceKm: cityDistanceKm } : null,
    capturedAt: '2027-03-14T06:00:00Z',
  };
}

it.each<[string, LocationState]>([
  ['notAsked', { permissionStatus: 'undetermined' }],
  ['denied', { permissionStatus: 'denied' }],
  ['locating', {}],
  ['unavailable', { isUnavailable: true }],
  ['offline', { uploadError: { code: 'unreachable' } }],
  ['uploadFailed', { uploadError: { code: 'internal_error' } }],
  ['atSea', { storedLocation: buildLocation(null) }],
  ['inCountry', { storedLocation: buildLocation('KE') }],
])('reports the status %s', (expected, state) => {
  expect(getLocationStatus({ permissionStatus: 'granted', ...state })).toBe(expected);
});

it('keeps the last known country while the position is unavailable', () => {
  const status = getLocationStatus({ storedLocation: buildLocation('KE'), isUnavailable: true });

  expect(status).toBe('inCountry');
});

it.each<[string, LocationState]>([
  ['Mombasa, Kenya', { storedLocation: buildLocation('KE', 3) }],
  ['Near Mombasa, Kenya', { storedLocation: buildLocation('KE', 80) }],
  ['Kenya', { storedLocation: buildLocation('KE') }],
  ['At sea, near Mombasa', { storedLocation: buildLocation(null, 80) }],
  ['At sea', { storedLocation: buildLocation(null) }],
  ['Locating…', { permissionStatus: 'granted' }],
  ['No location', { permissionStatus: 'denied' }],
])('describes a location as %p', (expected, state) => {
  expect(describeLocation(state, 'Kenya')).toBe(expected);
});
