import { expect, it } from 'vitest';
import { buildPushText } from './text.js';

const incident = {
  title: 'Protest blocks roads',
  advice: 'Avoid the centre.',
  threatLevel: 4,
  locationLabel: 'Nairobi, Kenya',
  status: 'published',
  closureReason: null,
} as const;

it('gives the level, location and advice of a new incident', () => {
  expect(buildPushText(incident)).toEqual({
    title: 'High: Protest blocks roads',
    body: 'Nairobi, Kenya. Avoid the centre.',
  });
});

it('labels an update', () => {
  expect(buildPushText({ ...incident, status: 'updated' }).title).toBe(
    'Update: Protest blocks roads',
  );
});

it('omits the advice of a resolved incident', () => {
  expect(buildPushText({ ...incident, status: 'closed', closureReason: 'resolved' })).toEqual({
    title: 'Closed: Protest blocks roads',
    body: 'Nairobi, Kenya. This incident is resolved.',
  });
});

it('omits the advice of a retracted incident', () => {
  expect(buildPushText({ ...incident, status: 'closed', closureReason: 'retracted' })).toEqual({
    title: 'Withdrawn: Protest blocks roads',
    body: 'Nairobi, Kenya. This report has been withdrawn.',
  });
});

it('truncates long advice between characters, even those of several code points', () => {
  const { body } = buildPushText({ ...incident, advice: '🇰🇪'.repeat(1000) });

  expect(body).toMatch(/^Nairobi, Kenya\. (🇰🇪)+…$/u);
});
