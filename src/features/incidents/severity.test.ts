import { buildIncident } from '../../../dev/fake-api/builders';
import { sortBySeverity } from './severity';

it('sorts active incidents by level, before closed ones', () => {
  const closed = buildIncident({ threatLevel: 5, status: 'closed' });
  const low = buildIncident({ threatLevel: 1 });
  const high = buildIncident({ threatLevel: 4 });

  expect(sortBySeverity([closed, low, high])).toEqual([high, low, closed]);
});
