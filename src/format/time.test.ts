import { formatDate, formatLocalTime, formatRecentTime } from './time';

it.each([
  ['Africa/Lagos', '14 Mar 01:00 (GMT+1)'],
  ['Asia/Kathmandu', '14 Mar 05:45 (GMT+5:45)'],
  ['America/St_Johns', '13 Mar 20:30 (GMT-3:30)'],
  ['Europe/London', '14 Mar 00:00 (GMT)'],
])('formats midnight UTC in %s as %s', (timeZone, expectedText) => {
  expect(formatLocalTime('2027-03-14T00:00:00Z', timeZone)).toBe(expectedText);
});

// jest.config.js sets the engine's zone to New York, which skips 02:00 to 03:00 on this date.
it("formats a time that falls in the engine's own DST gap", () => {
  expect(formatLocalTime('2027-03-14T01:30:00Z', 'Africa/Lagos')).toBe('14 Mar 02:30 (GMT+1)');
});

it.each([
  ['2027-10-31T00:30:00Z', '31 Oct 02:30 (GMT+2)'],
  ['2027-10-31T01:30:00Z', '31 Oct 02:30 (GMT+1)'],
])('gives %s its own offset in the repeated hour', (time, expectedText) => {
  expect(formatLocalTime(time, 'Europe/Paris')).toBe(expectedText);
});

it.each([
  ['2027-03-13T21:30:00Z', '00:30'],
  ['2027-03-13T20:30:00Z', '13 Mar 23:30'],
])('adds the date to %s only if it is not today', (time, expectedText) => {
  const now = new Date('2027-03-14T06:00:00Z');

  expect(formatRecentTime(time, 'Africa/Nairobi', now)).toBe(expectedText);
});

it('does not shift a date-only value', () => {
  expect(formatDate('2027-03-14')).toBe('14 Mar 2027');
});
