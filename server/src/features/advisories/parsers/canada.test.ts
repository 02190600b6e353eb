import { expect, it } from 'vitest';
import {
  buildCanadaIndex,
  buildCanadaPage,
  EARLIER_PUBLISHED_AT,
  readTestAdvisoryFile,
} from '../../../../test/factories/advisories.js';

it('turns advisory-state 0 to 3 into scores 1 to 4', async () => {
  const index = buildCanadaIndex({ code: 'JP', state: 0 }, { code: 'HT', state: 3 });

  const { advisories } = await readTestAdvisoryFile('canada', index);

  expect(advisories.map(({ score }) => score)).toEqual([1, 4]);
});

it('dates an index entry by its own timestamp', async () => {
  const index = buildCanadaIndex({ code: 'JP', publishedAt: EARLIER_PUBLISHED_AT });

  const { advisories } = await readTestAdvisoryFile('canada', index);

  expect(advisories).toMatchObject([{ publishedAt: EARLIER_PUBLISHED_AT }]);
});

it("applies Israel's level to Palestine when no region differs", async () => {
  const { advisories } = await readTestAdvisoryFile(
    'canada',
    buildCanadaIndex({ code: 'IL', state: 1 }),
  );

  expect(advisories).toMatchObject([
    { countryCode: 'IL', score: 2 },
    { countryCode: 'PS', score: 2 },
  ]);
});

it('takes no level for Palestine from an index entry with regional advisories', async () => {
  const index = buildCanadaIndex({ code: 'IL', state: 1, hasRegionalAdvisory: true });

  const file = await readTestAdvisoryFile('canada', index);

  expect(file).toMatchObject({
    advisories: [{ countryCode: 'IL' }],
    unmappedEntries: [{ name: 'Palestine' }],
  });
});

it("reads a territory's level from the heading that names all of it", async () => {
  const html = `
    <h3>Western Sahara minefields - Avoid all travel</h3><p>Mines.</p>
    <h3>WESTERN SAHARA - AVOID NON-ESSENTIAL TRAVEL</h3><p>Little help.</p>`;
  const page = buildCanadaPage({
    code: 'MA',
    state: 1,
    hasRegionalAdvisory: true,
    eng: { advisories: html },
  });

  const { advisories } = await readTestAdvisoryFile('canada', page);

  expect(advisories).toMatchObject([
    { countryCode: 'MA', score: 2 },
    { countryCode: 'EH', score: 3 },
  ]);
});

it("splits an office's phone value and adds its host country's calling code", async () => {
  const office = {
    country: 'United Kingdom',
    'country-iso': 'GB',
    'tel-legacy': '020 7946 0000 / 020 7946 0001',
  };
  const page = buildCanadaPage({ code: 'FK', eng: { offices: [office] } });

  const { advisories } = await readTestAdvisoryFile('canada', page);

  expect(advisories[0]?.content?.missions).toMatchObject([
    { phones: ['+442079460000', '+442079460001'] },
  ]);
});

it.each([
  ['North - Avoid non-essential travel', true],
  ['North - Exercise a high degree of caution', false],
])('reads the heading "%s" as hasRegionalWarning %s', async (heading, hasRegionalWarning) => {
  const eng = { advisories: `<h3>${heading}</h3><p>Crime is high.</p>` };
  const page = buildCanadaPage({ code: 'AR', hasRegionalAdvisory: true, eng });

  const { advisories } = await readTestAdvisoryFile('canada', page);

  expect(advisories).toMatchObject([{ hasRegionalWarning }]);
});

it("counts the index's regional flag unless it is known to mean caution only", async () => {
  const index = buildCanadaIndex(
    { code: 'AR', hasRegionalAdvisory: true },
    { code: 'JP', hasRegionalAdvisory: true },
  );

  const { advisories } = await readTestAdvisoryFile('canada', index);

  expect(advisories.map(({ hasRegionalWarning }) => hasRegionalWarning)).toEqual([false, true]);
});
