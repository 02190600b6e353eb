import type { IncidentRevision } from '../../api/generated/types.gen';
import { describeRevision } from './revisions';

const FIRST_REVISION: IncidentRevision = {
  revision: 1,
  status: 'published',
  threatLevel: 3,
  updateNote: null,
  closureReason: null,
  publishedAt: '2027-03-14T06:12:00.000Z',
};

it('names the level of the first publication', () => {
  expect(describeRevision(FIRST_REVISION, undefined)).toBe('First reported as Medium');
});

it.each<[Partial<IncidentRevision>, string]>([
  [{ threatLevel: 4 }, 'Raised from Medium to High'],
  [{ threatLevel: 1 }, 'Lowered from Medium to Low'],
  [{ threatLevel: 3 }, 'Report updated'],
  [{ status: 'closed', closureReason: 'resolved' }, 'Closed'],
  [{ status: 'closed', closureReason: 'retracted' }, 'Withdrawn'],
])('describes the change %j as "%s"', (changes, expectedText) => {
  const revision: IncidentRevision = { ...FIRST_REVISION, status: 'updated', ...changes };

  expect(describeRevision(revision, FIRST_REVISION)).toBe(expectedText);
});
