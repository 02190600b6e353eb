import { buildProfile } from '../../../dev/fake-api/builders';
import { buildTripTo, KIGALI, NAIROBI } from '../../../dev/fake-api/tripBuilders';
import { buildTripProfile, listRemovableProfiles, planTripAlerts } from './tripProfiles';

const trip = buildTripTo([NAIROBI, KIGALI, NAIROBI]);

describe('planTripAlerts', () => {
  it('plans one profile for each country', () => {
    const plan = planTripAlerts(trip, { items: [], maxCount: 20 });

    expect(plan.countryCodesToCreate).toEqual(['KE', 'RW']);
  });

  it('skips a country that a profile already covers', () => {
    const items = [buildProfile({ countryCode: 'KE', minThreat: 2 })];

    expect(planTripAlerts(trip, { items, maxCount: 20 }).includedCountryCodes).toEqual(['RW']);
  });

  it('adds a profile where the existing one would miss level 3', () => {
    const items = [buildProfile({ countryCode: 'KE', minThreat: 4 })];

    expect(planTripAlerts(trip, { items, maxCount: 20 }).countryCodesToCreate).toContain('KE');
  });

  it('enables a disabled profile instead of duplicating it', () => {
    const items = [buildProfile({ countryCode: 'KE', enabled: false })];

    expect(planTripAlerts(trip, { items, maxCount: 20 })).toMatchObject({
      profilesToEnable: items,
      countryCodesToCreate: ['RW'],
    });
  });

  it('leaves out the countries that exceed the limit', () => {
    const items = Array.from({ length: 19 }, () => buildProfile({ countryCode: 'FR' }));

    expect(planTripAlerts(trip, { items, maxCount: 20 })).toMatchObject({
      countryCodesToCreate: ['KE'],
      excludedCountryCodes: ['RW'],
    });
  });
});

describe('listRemovableProfiles', () => {
  const kenyaProfile = buildProfile(buildTripProfile('KE', 'Kenya'));
  const rwandaProfile = buildProfile(buildTripProfile('RW', 'Rwanda'));

  it('keeps a profile that an active trip still needs', () => {
    const activeTrips = [buildTripTo([NAIROBI])];

    expect(listRemovableProfiles(trip, activeTrips, [kenyaProfile, rwandaProfile])).toEqual([
      rwandaProfile,
    ]);
  });

  it('keeps a profile that the user created', () => {
    const profile = buildProfile({ name: 'Kenya', countryCode: 'KE' });

    expect(listRemovableProfiles(trip, [], [profile])).toEqual([]);
  });

  it('keeps the profile of a country that the trip did not visit', () => {
    expect(listRemovableProfiles(buildTripTo([NAIROBI]), [], [rwandaProfile])).toEqual([]);
  });
});

it('cuts a profile’s name to 40 characters', () => {
  const { name } = buildTripProfile('GS', 'South Georgia and the South Sandwich Islands');

  expect(name).toHaveLength(40);
});
