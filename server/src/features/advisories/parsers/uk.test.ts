import { expect, it } from 'vitest';
import {
  buildUkPage,
  PUBLISHED_AT,
  readTestAdvisoryFile,
} from '../../../../test/factories/advisories.js';

it.each([
  { statuses: [], score: 1, hasRegionalWarning: false },
  { statuses: ['avoid_all_travel_to_parts'], score: 1, hasRegionalWarning: true },
  {
    statuses: ['avoid_all_but_essential_travel_to_whole_country'],
    score: 3,
    hasRegionalWarning: false,
  },
  { statuses: ['avoid_all_travel_to_whole_country'], score: 4, hasRegionalWarning: false },
])('gives score $score for $statuses', async ({ statuses, ...expectedAdvisory }) => {
  const { advisories } = await readTestAdvisoryFile('uk', buildUkPage({ slug: 'kenya', statuses }));

  expect(advisories).toMatchObject([{ countryCode: 'KE', ...expectedAdvisory }]);
});

it('dates a page by public_updated_at', async () => {
  const { advisories } = await readTestAdvisoryFile('uk', buildUkPage({ slug: 'kenya' }));

  expect(advisories).toMatchObject([{ publishedAt: PUBLISHED_AT }]);
});

it('applies a page to every country that it covers', async () => {
  const page = buildUkPage({ slug: 'cook-islands-tokelau-and-niue' });

  const { advisories } = await readTestAdvisoryFile('uk', page);

  expect(advisories.map(({ countryCode }) => countryCode)).toEqual(['CK', 'NU', 'TK']);
});

it('reports a page with an unknown slug', async () => {
  const file = await readTestAdvisoryFile('uk', buildUkPage({ slug: 'atlantis' }));

  expect(file).toMatchObject({ advisories: [], unmappedEntries: [{ name: 'atlantis' }] });
});

it('puts local laws under etiquette and regional risks under security', async () => {
  const parts = {
    'safety-and-security':
      '<h2>Crime</h2><p>Theft.</p><h2>Laws and cultural differences</h2><h3>ID</h3><p>Carry it.</p>',
    'regional-risks': '<h2>North</h2><p>Bandits.</p>',
  };

  const { advisories } = await readTestAdvisoryFile('uk', buildUkPage({ slug: 'kenya', parts }));

  expect(advisories[0]?.content?.sections).toMatchObject({
    security: '## Crime (UK)\n\nTheft.\n\n## Regional risks: North (UK)\n\nBandits.',
    etiquette: '## ID (UK)\n\nCarry it.',
  });
});
