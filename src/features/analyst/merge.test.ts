import { listConflictingKeys, mergeChanges } from './merge';

const base = { title: 'Fire', advice: 'Stay away', point: { lat: 1, lon: 2 } };

it('takes the remote value of a field that was not edited locally', () => {
  const local = { ...base, title: 'Depot fire' };
  const remote = { ...base, advice: 'Stay indoors' };

  expect(mergeChanges({ base, local, remote })).toEqual({
    ...base,
    title: 'Depot fire',
    advice: 'Stay indoors',
  });
});

it('keeps the whole local point when both sides moved it', () => {
  const local = { ...base, point: { lat: 5, lon: 2 } };
  const remote = { ...base, point: { lat: 1, lon: 9 } };

  expect(mergeChanges({ base, local, remote }).point).toEqual({ lat: 5, lon: 2 });
});

it('lists a field as conflicting only if the two sides disagree', () => {
  const local = { ...base, title: 'Depot fire', advice: 'Leave' };
  const remote = { ...base, title: 'Depot fire', advice: 'Stay indoors' };

  expect(listConflictingKeys({ base, local, remote })).toEqual(['advice']);
});
