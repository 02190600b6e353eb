import { checkPoint } from './pointCheck';

const nearestCity = { id: 'city-id', name: 'Mombasa', distanceKm: 3 };
const getCountryName = (countryCode: string) => (countryCode === 'KE' ? 'Kenya' : 'Tanzania');

it('confirms a point in the chosen country', () => {
  expect(checkPoint({ countryCode: 'KE', nearestCity }, 'KE', getCountryName)).toEqual({
    isInCountry: true,
    message: 'The pin is in Kenya, 3 km from Mombasa.',
  });
});

it('warns about a point in another country', () => {
  expect(checkPoint({ countryCode: 'KE', nearestCity }, 'TZ', getCountryName)).toEqual({
    isInCountry: false,
    message: expect.stringContaining('You chose Tanzania'),
  });
});

it('warns about a point at sea', () => {
  expect(checkPoint({ countryCode: null, nearestCity: null }, 'KE', getCountryName)).toEqual({
    isInCountry: false,
    message: expect.stringContaining('The pin is at sea, far from any city we cover.'),
  });
});
