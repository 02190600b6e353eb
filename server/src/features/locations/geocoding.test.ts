import { describe, expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import { NAIROBI } from '../../../test/factories/profiles.js';
import { startTestServer } from '../../../test/server.js';
import { findCountryCode } from './borders.js';
import { buildLocationLabel, describePoint } from './geocoding.js';

const server = await startTestServer();

describe('findCountryCode', () => {
  it.each([
    ['HK', 'Hong Kong', 22.3, 114.17],
    ['UA', 'Crimea', 44.95, 34.1],
    ['CY', 'northern Cyprus', 35.33, 33.32],
    ['ES', 'Ceuta', 35.89, -5.31],
    ['ES', 'Tenerife', 28.29, -16.62],
    ['SH', 'Ascension Island', -7.95, -14.36],
    ['EH', 'Dakhla', 23.69, -15.94],
    ['MA', 'Tarfaya', 27.94, -12.92],
  ])('returns %s for %s', (expectedCode, _name, lat, lon) => {
    expect(findCountryCode({ lat, lon })).toBe(expectedCode);
  });

  it('agrees with the country of every city', async () => {
    const cities = await server.database
      .selectFrom('cities')
      .select(['name', 'countryCode', 'lat', 'lon'])
      .execute();

    expect(cities.filter((city) => findCountryCode(city) !== city.countryCode)).toEqual([]);
  });
});

describe('describePoint', () => {
  it('returns no country and no city on the open sea', async () => {
    const point = await describePoint(server.database, { lat: 30, lon: -40 });

    expect(point).toEqual({ countryCode: null, nearestCity: null });
  });

  it('returns a coastal city for a point offshore', async () => {
    const point = await describePoint(server.database, { lat: -33.9, lon: 17.6 });

    expect(point.nearestCity?.name).toBe('Cape Town');
  });

  it('returns no city beyond 100 km', async () => {
    const point = await describePoint(server.database, { lat: 3, lon: 38 });

    expect(point).toEqual({ countryCode: 'KE', nearestCity: null });
  });

  it('skips a nearer city across the border', async () => {
    const annemasse = { lat: 46.18, lon: 6.27 };

    const point = await describePoint(server.database, annemasse);

    expect(point.countryCode).toBe('FR');
    expect(point.nearestCity?.name).not.toBe('Geneva');
  });
});

describe('buildLocationLabel', () => {
  it.each([
    ['the city and the country', { ...NAIROBI, countryCode: 'KE' }, 'Nairobi, Kenya'],
    ['the country alone far from a city', { lat: 3, lon: 38, countryCode: 'KE' }, 'Kenya'],
    ['no city of another country', { ...NAIROBI, countryCode: 'UG' }, 'Uganda'],
    ['a city state once', { lat: 1.29, lon: 103.85, countryCode: 'SG' }, 'Singapore'],
  ])('names %s', async (_description, location, expectedLabel) => {
    expect(await buildLocationLabel(server.database, location)).toBe(expectedLabel);
  });
});

it('looks up a point for an analyst', async () => {
  const analyst = await createTestUser(server, { role: 'analyst' });

  const response = await analyst.api.post('/analyst/point-lookup').send(NAIROBI);

  expect(response.body).toMatchObject({ countryCode: 'KE', nearestCity: { name: 'Nairobi' } });
});
