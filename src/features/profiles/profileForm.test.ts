import { buildProfile } from '../../../dev/fake-api/builders';
import { buildCriteria, getProfileValues, NEW_PROFILE_VALUES } from './profileForm';

it.each([
  ['current_location', { radiusKm: 50 }],
  ['country', { countryCode: 'KE' }],
  ['point_radius', { lat: 1, lon: 2, radiusKm: 50 }],
] as const)('sends only the area fields of a %s profile', (areaType, expectedFields) => {
  const values = { ...NEW_PROFILE_VALUES, areaType, countryCode: 'KE', point: { lat: 1, lon: 2 } };

  expect(buildCriteria(values)).toEqual({ areaType, minThreat: 3, ...expectedFields });
});

it('keeps a saved point at latitude and longitude 0', () => {
  const profile = buildProfile({ areaType: 'point_radius', lat: 0, lon: 0, radiusKm: 25 });

  expect(getProfileValues(profile).point).toEqual({ lat: 0, lon: 0 });
});
