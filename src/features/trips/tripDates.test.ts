import { buildTrip } from '../../../dev/fake-api/tripBuilders';
import { describeTripDates, formatDateRange } from './tripDates';

const trip = buildTrip({
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  activeUntil: '2027-03-15T05:00:00Z',
});

it.each([
  ['2027-03-12', '2027-03-12', '12 Mar'],
  ['2027-03-01', '2027-03-18', '1–18 Mar'],
  ['2027-03-28', '2027-04-01', '28 Mar – 1 Apr'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

it.each([
  ['2027-03-02T12:00:00Z', '12–14 Mar · In 10 days'],
  ['2027-03-11T12:00:00Z', '12–14 Mar · Tomorrow'],
  ['2027-03-11T22:00:00Z', '12–14 Mar · Day 1 of 3'],
  ['2027-03-15T02:00:00Z', '12–14 Mar · Day 3 of 3'],
  ['2027-03-16T12:00:00Z', '12–14 Mar 2027'],
])('describes the trip at %s in Nairobi as "%s"', (time, expectedText) => {
  expect(describeTripDates(trip, new Date(time), 'Africa/Nairobi')).toBe(expectedText);
});

it('does not shift the end date on a phone at UTC-8', () => {
  const text = describeTripDates(trip, new Date('2027-03-15T02:00:00Z'), 'Pacific/Pitcairn');

  expect(text).toBe('12–14 Mar · Day 3 of 3');
});
