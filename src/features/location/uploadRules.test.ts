import { buildUpload, isUploadDue } from './uploadRules';

const NOW_MS = Date.parse('2027-03-14T10:00:00Z');

it.each([
  ['no earlier upload', undefined, true],
  ['an upload just under 15 minutes ago', Date.parse('2027-03-14T09:45:01Z'), false],
  ['an upload 15 minutes ago', Date.parse('2027-03-14T09:45:00Z'), true],
  ['a clock that was set back by a day', Date.parse('2027-03-15T10:00:00Z'), true],
])('decides whether an upload is due after %s', (_description, uploadedAtMs, expected) => {
  expect(isUploadDue(uploadedAtMs, NOW_MS)).toBe(expected);
});

it('rounds coordinates to three decimals', () => {
  expect(buildUpload({ lat: -1.286589, lon: 36.817223 }, NOW_MS)).toEqual({
    lat: -1.287,
    lon: 36.817,
    capturedAt: '2027-03-14T10:00:00.000Z',
  });
});
