import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { createCityFinder } from './city-finder.js';

const server = await startTestServer();
const findCities = await createCityFinder(server.database);

function findLabels(text: string): string[] {
  return findCities(text).map(({ name, countryCode }) => `${name} ${countryCode}`);
}

describe('createCityFinder', () => {
  it.each([
    ['Nairobi', 'Nairobi KE'],
    ['SAO PAULO', 'São Paulo BR'],
    ['Bombay', 'Mumbai IN'],
    ['Hyderabad, Pakistan', 'Hyderabad PK'],
    ['Hyderabad (IN)', 'Hyderabad IN'],
    ['NBO', 'Nairobi KE'],
    ['lgw', 'London GB'],
    ['Heathrow (LHR)', 'London GB'],
  ])('resolves "%s" to %s', (text, expectedLabel) => {
    expect(findLabels(text)).toEqual([expectedLabel]);
  });

  it.each([
    ['BCN', 'Barcelona ES'],
    ['OAK', 'Oakland US'],
    ['MAN', 'Manchester GB'],
    ['EBL', 'Erbil IQ'],
    ['NRT', 'Tokyo JP'],
  ])('resolves the shared airport %s to its own city, %s', (code, expectedLabel) => {
    expect(findLabels(code)).toEqual([expectedLabel]);
  });

  it('returns every city that has an ambiguous name', () => {
    expect(findLabels('Hyderabad')).toEqual(['Hyderabad IN', 'Hyderabad PK']);
  });

  it.each(['Offshore platform', 'Paris, United States', 'Man', '-'])(
    'finds no city for "%s"',
    (text) => {
      expect(findLabels(text)).toEqual([]);
    },
  );
});
