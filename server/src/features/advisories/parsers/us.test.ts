import { expect, it } from 'vitest';
import { buildUsItem, readTestAdvisoryFile } from '../../../../test/factories/advisories.js';

async function readAdvisories(...items: object[]) {
  return (await readTestAdvisoryFile('us', items)).advisories;
}

it('takes the country from Link, not from Category', async () => {
  const advisories = await readAdvisories(buildUsItem('chn', 2, { Category: ['CH'] }));

  expect(advisories).toMatchObject([{ countryCode: 'CN', score: 2 }]);
});

it.each([
  ['destination.xks.html', ['XK']],
  ['destination.xqx.html', ['BQ']],
  ['tonga-travel-advisory.html', ['TO']],
  ['french-west-indies-travel-advisory.html', ['BL', 'GP', 'MF', 'MQ']],
])('maps %s to %j', async (fileName, expectedCodes) => {
  const advisories = await readAdvisories(
    buildUsItem('zzz', 1, { Link: `https://travel.state.gov/${fileName}` }),
  );

  expect(advisories.map(({ countryCode }) => countryCode)).toEqual(expectedCodes);
});

it("merges Gaza and the West Bank into Palestine's score and a regional warning", async () => {
  const advisories = await readAdvisories(buildUsItem('xgz', 4), buildUsItem('xwb', 3));

  expect(advisories).toMatchObject([{ countryCode: 'PS', score: 3, hasRegionalWarning: true }]);
});

it("prefers a country's own page to one that covers several", async () => {
  const advisories = await readAdvisories(buildUsItem('dnk', 1), buildUsItem('fro', 2));

  expect(advisories).toMatchObject([
    { countryCode: 'DK', score: 1 },
    { countryCode: 'FO', score: 2 },
  ]);
});

it.each([
  ['<p><b>Do not travel</b> to the northern border.</p>', true],
  ['<p>Do not travel after dark.</p>', false],
])('reads %s as hasRegionalWarning %s', async (Summary, hasRegionalWarning) => {
  expect(await readAdvisories(buildUsItem('ken', 2, { Summary }))).toMatchObject([
    { hasRegionalWarning },
  ]);
});

it('joins the opening words to their paragraph', async () => {
  const [advisory] = await readAdvisories(
    buildUsItem('ken', 2, { Summary: 'Take care<p>in Kenya.</p>' }),
  );

  expect(advisory?.content?.sections.govAdvice).toContain('Take care in Kenya.');
});

it('reports an item with no level or no known country and keeps the others', async () => {
  const items = [
    buildUsItem('ken', 2, { Title: 'Kenya' }),
    buildUsItem('zzz', 1),
    buildUsItem('jpn', 1),
  ];

  const file = await readTestAdvisoryFile('us', items);

  expect(file).toMatchObject({
    advisories: [{ countryCode: 'JP' }],
    unmappedEntries: [
      { reason: 'its Title has no level' },
      { reason: 'its Link names no known country' },
    ],
  });
});
