import { findPagesToEvict, MAX_TOTAL_PAGE_BYTES } from './eviction';

const HALF_LIMIT_BYTES = MAX_TOTAL_PAGE_BYTES / 2;

function buildRecord(openedAt: string, overrides = {}) {
  return {
    policy: 'page' as const,
    isSaved: false,
    sizeBytes: HALF_LIMIT_BYTES,
    fetchedAt: openedAt,
    openedAt,
    ...overrides,
  };
}

it('evicts nothing while the pages fit', () => {
  const records = { '/old': buildRecord('2027-01-01') };

  expect(findPagesToEvict(records, '/new', HALF_LIMIT_BYTES)).toEqual([]);
});

it('evicts the least recently opened page', () => {
  const records = { '/recent': buildRecord('2027-02-01'), '/old': buildRecord('2027-01-01') };

  expect(findPagesToEvict(records, '/new', 1)).toEqual(['/old']);
});

it('keeps a saved page, however old', () => {
  const records = {
    '/saved': buildRecord('2027-01-01', { isSaved: true }),
    '/recent': buildRecord('2027-02-01'),
  };

  expect(findPagesToEvict(records, '/new', 1)).toEqual(['/recent']);
});

it('keeps a permanent reply, however old', () => {
  const records = {
    '/me': buildRecord('2027-01-01', { policy: 'permanent' }),
    '/recent': buildRecord('2027-02-01'),
  };

  expect(findPagesToEvict(records, '/new', MAX_TOTAL_PAGE_BYTES)).toEqual(['/recent']);
});

it('does not count the copy that a page replaces', () => {
  const records = { '/old': buildRecord('2027-01-01'), '/recent': buildRecord('2027-02-01') };

  expect(findPagesToEvict(records, '/recent', HALF_LIMIT_BYTES)).toEqual([]);
});

it('returns null when saved pages leave no room', () => {
  const records = { '/saved': buildRecord('2027-01-01', { isSaved: true }) };

  expect(findPagesToEvict(records, '/new', HALF_LIMIT_BYTES + 1)).toBeNull();
});
