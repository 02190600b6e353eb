import { buildCity, buildCountry } from '../../../dev/fake-api/destinationBuilders';
import { listDestinations } from './destination';
import { createSearchIndex, searchDestinations } from './search';

const countries = [
  buildCountry({ code: 'CA', name: 'Canada' }),
  buildCountry({ code: 'CI', name: 'Côte d’Ivoire', aliases: ['Ivory Coast'] }),
  buildCountry({ code: 'GQ', name: 'Equatorial Guinea' }),
  buildCountry({ code: 'GW', name: 'Guinea-Bissau' }),
  buildCountry({ code: 'GN', name: 'Guinea' }),
  buildCountry({ code: 'IN', name: 'India' }),
  buildCountry({ code: 'PL', name: 'Poland' }),
  buildCountry({ code: 'LC', name: 'Saint Lucia' }),
  buildCountry({ code: 'UA', name: 'Ukraine' }),
  buildCountry({ code: 'GB', name: 'United Kingdom', aliases: ['UK'] }),
];
const cities = [
  buildCity({ countryCode: 'IN', name: 'Mumbai', aliases: ['Bombay'] }),
  buildCity({ countryCode: 'GB', name: 'London' }),
  buildCity({ countryCode: 'PL', name: 'Łódź' }),
  buildCity({ countryCode: 'CA', name: 'London' }),
];
const index = createSearchIndex(listDestinations(countries, cities));

const searchNames = (text: string) => searchDestinations(index, text).map(({ name }) => name);
const searchCountryCodes = (text: string) =>
  searchDestinations(index, text).map(({ countryCode }) => countryCode);

it.each([
  ['  POLAND ', 'Poland'],
  ["cote d'ivoire", 'Côte d’Ivoire'],
  ['lodz', 'Łódź'],
  ['guinea bissau', 'Guinea-Bissau'],
  ['St. Lucia', 'Saint Lucia'],
  ['Ivory Coast', 'Côte d’Ivoire'],
  ['bomb', 'Mumbai'],
  ['kraine', 'Ukraine'],
])('finds "%s" as %s', (text, expectedName) => {
  expect(searchNames(text)).toEqual([expectedName]);
});

it('ranks an exact alias above the start of a name', () => {
  expect(searchNames('UK')).toEqual(['United Kingdom', 'Ukraine']);
});

it('ranks a whole name above its start, and its start above a later word', () => {
  expect(searchNames('guinea')).toEqual(['Guinea', 'Guinea-Bissau', 'Equatorial Guinea']);
});

it('keeps the order of the list among equal matches', () => {
  expect(searchCountryCodes('London')).toEqual(['GB', 'CA']);
});

it('narrows a city by the country typed after it', () => {
  expect(searchCountryCodes('London, Can')).toEqual(['CA']);
});

it.each(['Atlantis', '東京', '[a-z]*'])('finds nothing for "%s"', (text) => {
  expect(searchNames(text)).toEqual([]);
});

it('matches every destination for empty text', () => {
  expect(searchNames('')).toHaveLength(countries.length + cities.length);
});
