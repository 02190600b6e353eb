import {
  buildSegment,
  buildTrip,
  KIGALI,
  LONDON,
  NAIROBI,
  TOKYO,
} from '../../../dev/fake-api/tripBuilders';
import { describeNextSegment, describeSegment } from './segments';

const flight = buildSegment({
  fromText: 'LHR',
  toText: 'NBO',
  originCity: LONDON,
  city: NAIROBI,
  startAt: '2027-03-12T10:05:00Z',
  endAt: '2027-03-12T18:40:00Z',
});

it('describes a flight in the device’s zone', () => {
  expect(describeSegment(flight, 'Africa/Nairobi')).toEqual({
    start: '12 Mar 13:05 (GMT+3) · 10:05 in London',
    title: 'London to Nairobi',
    summary: 'Flight · 8 h 35 min',
    end: 'Arrives 12 Mar 21:40 (GMT+3)',
  });
});

it('adds the destination’s local time where its zone differs', () => {
  expect(describeSegment(flight, 'Europe/London').end).toBe(
    'Arrives 12 Mar 18:40 (GMT) · 21:40 in Nairobi',
  );
});

it('adds the destination’s date where that differs too', () => {
  expect(describeSegment({ ...flight, city: TOKYO }, 'Europe/London').end).toBe(
    'Arrives 12 Mar 18:40 (GMT) · 13 Mar 03:40 in Tokyo',
  );
});

it('adds no local time for another zone with the same offset', () => {
  expect(describeSegment(flight, 'Europe/Istanbul').end).toBe('Arrives 12 Mar 21:40 (GMT+3)');
});

it.each([
  ['flight', { end: 'Arrives 12 Mar 18:40 (GMT)' }],
  ['hotel', { start: '12 Mar' }],
] as const)(
  'uses the device’s zone for a %s in a zone that the phone lacks',
  (type, expectedText) => {
    const city = { ...TOKYO, timeZone: 'Asia/Unknown' };

    expect(describeSegment({ ...flight, type, city }, 'Europe/London')).toMatchObject(expectedText);
  },
);

it('dates a hotel stay by the hotel’s calendar', () => {
  const hotel = buildSegment({
    type: 'hotel',
    fromText: 'Example Hotel',
    city: TOKYO,
    startAt: '2027-03-12T06:00:00Z',
    endAt: '2027-03-15T01:00:00Z',
  });

  expect(describeSegment(hotel, 'America/Los_Angeles')).toEqual({
    start: '12–15 Mar',
    title: 'Hotel in Tokyo',
    summary: 'Example Hotel · 3 nights',
  });
});

it('describes a car with no origin as a hire in its city', () => {
  const car = buildSegment({
    type: 'car',
    fromText: '',
    city: NAIROBI,
    startAt: '2027-03-12T06:00:00Z',
    endAt: '2027-03-15T06:00:00Z',
  });

  expect(describeSegment(car, 'Africa/Nairobi')).toMatchObject({
    title: 'Car in Nairobi',
    summary: 'Car · 3 days',
    end: 'Until 15 Mar 09:00 (GMT+3)',
  });
});

it('names the first segment that has not begun as the next one', () => {
  const trip = buildTrip({
    segments: [flight, buildSegment({ city: KIGALI, startAt: '2027-03-16T05:15:00Z' })],
  });

  expect(describeNextSegment(trip, new Date('2027-03-14'), 'Africa/Nairobi')).toBe(
    'Next: flight to Kigali, 16 Mar 08:15',
  );
});
