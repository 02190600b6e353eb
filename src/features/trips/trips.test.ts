import {
  buildSegment,
  buildTrip,
  buildTripTo,
  KIGALI,
  LONDON,
  NAIROBI,
} from '../../../dev/fake-api/tripBuilders';
import { getTripRiskLevel, isTripActive, listTripCities, partitionTrips } from './trips';

it.each([
  ['2027-03-15T02:00:00Z', true],
  ['2027-03-15T05:00:00Z', false],
])(
  'keeps a trip active after its end date until its last flight lands: at %s, %s',
  (time, expected) => {
    const trip = buildTrip({ endDate: '2027-03-14', activeUntil: '2027-03-15T05:00:00Z' });

    expect(isTripActive(trip, new Date(time))).toBe(expected);
  },
);

it('orders active trips soonest first and past trips latest first', () => {
  const trips = ['2027-01-01', '2027-05-01', '2027-02-01', '2027-04-01'].map((startDate) =>
    buildTrip({ startDate, activeUntil: `${startDate}T23:00:00Z` }),
  );

  expect(partitionTrips(trips, new Date('2027-03-01'))).toMatchObject({
    activeTrips: [{ startDate: '2027-04-01' }, { startDate: '2027-05-01' }],
    pastTrips: [{ startDate: '2027-02-01' }, { startDate: '2027-01-01' }],
  });
});

it('lists a city that is visited twice once', () => {
  expect(listTripCities(buildTripTo([NAIROBI, KIGALI, NAIROBI]))).toEqual([NAIROBI, KIGALI]);
});

it('does not count the journey home as a destination', () => {
  const segments = [
    buildSegment({ originCity: LONDON, city: NAIROBI }),
    buildSegment({ originCity: NAIROBI, city: LONDON }),
  ];

  expect(listTripCities(buildTrip({ segments }))).toEqual([NAIROBI]);
});

it('gives a trip the highest level of its cities', () => {
  expect(getTripRiskLevel(buildTripTo([KIGALI, NAIROBI]))).toBe(3);
});

it('gives no level to a trip with no known city', () => {
  expect(getTripRiskLevel(buildTrip({ segments: [buildSegment({ city: null })] }))).toBeUndefined();
});
