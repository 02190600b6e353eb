import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { parseDateTime } from './date-time-parser.js';

describe('parseDateTime', () => {
  it.each([
    '2027-03-16T20:15',
    '2027-03-16 20:15:00.000',
    '2027/3/16 20:15',
    '16/03/2027 20:15',
    '16.03.2027, 20:15',
    '3/16/27 8:15 PM',
    '16-Mar-27 20:15',
    '16MAR2027 20:15',
    'Tuesday, March 16th, 2027 at 8:15 p.m.',
  ])('reads "%s" as 16 March 2027, 20:15', (text) => {
    expect(parseDateTime(text)).toEqual({
      datesMs: [Date.parse('2027-03-16')],
      timeOfDayMs: 20.25 * millisecondsInHour,
    });
  });

  it.each([
    ['12:30 am', 0.5],
    ['12:30 pm', 12.5],
  ])('reads %s as %d hours after midnight', (time, expectedHours) => {
    expect(parseDateTime(`2027-03-16 ${time}`)?.timeOfDayMs).toBe(
      expectedHours * millisecondsInHour,
    );
  });

  it.each([
    ['Z', 0],
    [' UTC', 0],
    ['+05:45', 5.75],
    [' -0330', -3.5],
    [' GMT+3', 3],
  ])('reads the offset "%s" as %d hours', (offset, expectedHours) => {
    expect(parseDateTime(`2027-03-16T20:15${offset}`)?.offsetMs).toBe(
      expectedHours * millisecondsInHour,
    );
  });

  it.each(['03/04/2027', '16/03/27'])('returns both readings of %s', (text) => {
    expect(parseDateTime(text)?.datesMs).toHaveLength(2);
  });

  it('returns one date when the day equals the month', () => {
    expect(parseDateTime('04/04/2027')?.datesMs).toEqual([Date.parse('2027-04-04')]);
  });

  it.each([
    ['03/04/2027', 'dmy', '2027-04-03'],
    ['03/04/2027', 'mdy', '2027-03-04'],
    ['2027-03-04', 'dmy', '2027-03-04'],
  ] as const)('reads %s with the date order %s as %s', (text, dateOrder, expectedDate) => {
    expect(parseDateTime(text, dateOrder)?.datesMs).toEqual([Date.parse(expectedDate)]);
  });

  it('refuses a date that contradicts the date order', () => {
    expect(parseDateTime('03/16/2027', 'dmy')).toBeUndefined();
  });

  it.each([
    '',
    '46462.34',
    '2027-02-29',
    '2027-13-01',
    '2027-03-16 25:00',
    '2027-03-16 13:00 pm',
    '2027-03-16 08:15 CST',
    '2027-03-16 08:15+25:00',
  ])('refuses "%s"', (text) => {
    expect(parseDateTime(text)).toBeUndefined();
  });
});
