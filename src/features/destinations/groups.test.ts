import { buildCountry } from '../../../dev/fake-api/destinationBuilders';
import { listDestinations } from './destination';
import { groupByInitial, listRegions } from './groups';

it('groups from A to Z and ignores accents', () => {
  const countries = ['Zambia', 'Albania', 'Åland Islands'].map((name) => buildCountry({ name }));

  const groups = groupByInitial(listDestinations(countries, []));

  expect(groups).toMatchObject([
    { title: 'A', destinations: [{ name: 'Åland Islands' }, { name: 'Albania' }] },
    { title: 'Z', destinations: [{ name: 'Zambia' }] },
  ]);
});

it('lists each region once, the largest first', () => {
  const countries = ['Antarctica', 'Europe', 'Europe'].map((region) => buildCountry({ region }));

  expect(listRegions(listDestinations(countries, []))).toEqual(['Europe', 'Antarctica']);
});
