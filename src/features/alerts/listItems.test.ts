import { buildAlert, buildIncident } from '../../../dev/fake-api/builders';
import { insertDayHeadings } from './listItems';

const NOW = new Date('2027-03-14T09:00:00Z');
const TIME_ZONE = 'Africa/Nairobi';

it.each([
  ['2027-03-13T21:00:00Z', 'Today'],
  ['2027-03-13T20:59:00Z', 'Yesterday'],
  ['2027-03-12T09:00:00Z', 'Friday 12 March'],
  ['2026-03-12T09:00:00Z', '12 March 2026'],
])('lists an alert updated at %s under "%s"', (updatedAt, expectedHeading) => {
  const alert = buildAlert(buildIncident(), { updatedAt });

  expect(insertDayHeadings([alert], TIME_ZONE, NOW)).toEqual([expectedHeading, alert]);
});

it('inserts one heading for alerts of the same day', () => {
  const alerts = ['2027-03-14T08:00:00Z', '2027-03-14T02:00:00Z'].map((updatedAt) =>
    buildAlert(buildIncident(), { updatedAt }),
  );

  expect(insertDayHeadings(alerts, TIME_ZONE, NOW)).toEqual(['Today', ...alerts]);
});
