import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { expect, it } from 'vitest';
import { getCityByName } from '../../../test/factories/destinations.js';
import { startTestServer } from '../../../test/server.js';
import { getCountry } from './queries.js';

const server = await startTestServer();
const countries = await server.database.selectFrom('countries').selectAll().execute();
const cities = await server.database.selectFrom('cities').selectAll().execute();
const sectionTexts = [...countries, ...cities].flatMap(({ sections }) => Object.values(sections));
const linkTargets = sectionTexts.flatMap((text) => text.match(/(?<=\]\()[^)]+/g) ?? []);

it('holds the 249 ISO countries and Kosovo', () => {
  expect(countries).toHaveLength(250);
  expect(countries.map(({ code }) => code)).toContain('XK');
});

it('holds 1,081 cities', () => {
  expect(cities).toHaveLength(1081);
});

it('fills six sections for each country and nine for each city', () => {
  expect(sectionTexts.filter((text) => text.trim())).toHaveLength(250 * 6 + 1081 * 9);
});

it('prints no missing value', () => {
  expect(sectionTexts.filter((text) => /\b(undefined|null|NaN)\b/.test(text))).toEqual([]);
});

it('has a security summary of its own for each country', () => {
  expect(new Set(countries.map(({ baseline }) => baseline.guide.summary)).size).toBe(250);
});

it('describes the business districts of 100 cities', () => {
  const guidedCities = cities.filter(({ sections }) =>
    sections.orientation.includes('## Business districts'),
  );

  expect(guidedCities).toHaveLength(100);
});

it('links only to https, tel and mailto addresses', () => {
  const schemes = new Set(linkTargets.map((target) => target.split(':')[0]));

  expect(schemes).toEqual(new Set(['https', 'tel', 'mailto']));
});

it('has only valid international phone numbers', () => {
  const numbers = linkTargets.flatMap((target) => target.match(/(?<=^tel:)\+.*/) ?? []);

  expect(numbers.length).toBeGreaterThan(500);
  expect(numbers.filter((number) => !isValidPhoneNumber(number))).toEqual([]);
});

it('rates no city below its country', () => {
  const levelByCode = new Map(countries.map(({ code, riskLevel }) => [code, riskLevel]));

  const lowerCities = cities.filter((city) => city.riskLevel < levelByCode.get(city.countryCode)!);

  expect(lowerCities).toEqual([]);
});

it('opens the security section of every level 4 or 5 destination with the warning', () => {
  const namesWithoutWarning = [...countries, ...cities]
    .filter(
      ({ riskLevel, sections }) =>
        riskLevel >= 4 && !/^\*\*.* against .* travel to /.test(sections.security),
    )
    .map(({ name }) => name);

  expect(namesWithoutWarning).toEqual([]);
});

it.each([
  { name: 'Peshawar', expectedLevel: 5, expectedCountryLevel: 4 },
  { name: 'Maiduguri', expectedLevel: 5, expectedCountryLevel: 4 },
  { name: 'Lagos', expectedLevel: 4, expectedCountryLevel: 4 },
  { name: 'Lviv', expectedLevel: 5, expectedCountryLevel: 5 },
  { name: 'Tokyo', expectedLevel: 1, expectedCountryLevel: 1 },
])(
  'rates $name $expectedLevel and its country $expectedCountryLevel',
  async ({ name, expectedLevel, expectedCountryLevel }) => {
    const city = await getCityByName(server, name);
    const country = await getCountry(server.database, city.countryCode);

    expect([city.riskLevel, country.riskLevel]).toEqual([expectedLevel, expectedCountryLevel]);
  },
);
