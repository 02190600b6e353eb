import { describeDraftAge, formatPushDelay } from './timing';

it.each([
  ['08:58:00', { text: '0 of 15 minutes', progress: 0, tone: 'warning' }],
  ['09:06:59', { text: '6 of 15 minutes', progress: 0.4, tone: 'warning' }],
  ['09:15:00', { text: '15 minutes and is overdue', progress: 1, tone: 'danger' }],
  ['11:40:00', { text: '2 hours and is overdue', progress: 1, tone: 'danger' }],
])('describes a draft from 09:00 at %s', (time, expectedAge) => {
  expect(describeDraftAge('2027-03-14T09:00:00Z', new Date(`2027-03-14T${time}Z`))).toEqual(
    expectedAge,
  );
});

it.each([
  [12, '0.1 s'],
  [900, '0.9 s'],
  [60_400, '61 s'],
  [170_000, '3 min'],
])('formats a push delay of %i ms as %s', (delayMs, expectedText) => {
  expect(formatPushDelay(delayMs)).toBe(expectedText);
});
