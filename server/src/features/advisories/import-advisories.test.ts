import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import {
  buildCanadaIndex,
  buildCanadaPage,
  buildUkPage,
  buildUsItem,
  EARLIER_PUBLISHED_AT,
  importTestAdvisories,
  readTestAdvisoryFile,
} from '../../../test/factories/advisories.js';
import { editTestContent, getCityByName } from '../../../test/factories/destinations.js';
import { startTestServer } from '../../../test/server.js';
import { getCountry } from '../destinations/queries.js';
import { importAdvisories } from './import-advisories.js';
import type { NamedAdvisoryFile } from './read-file.js';

// Destinations are not reset between tests, so each test imports its own country.
const server = await startTestServer();
const { database } = server;
const eng = { security: '<h3>Crime</h3><p>Thieves work the night ferry.</p>' };

async function previewImport(files: NamedAdvisoryFile[], countryCode: string) {
  const transaction = await database.startTransaction().execute();
  for (const file of files) await importAdvisories(transaction, [file]);
  const { riskLevel, advisories, sections, sectionProvenance } = await getCountry(
    transaction,
    countryCode,
  );
  await transaction.rollback().execute();
  return { riskLevel, advisories, sections, sectionProvenance };
}

it('raises a country and its cities', async () => {
  const { levelChanges } = await importTestAdvisories(server, 'us', [buildUsItem('jpn', 3)]);

  expect(levelChanges).toMatchObject([{ name: 'Japan', previousLevel: 1, riskLevel: 4 }]);
  expect(await getCityByName(server, 'Tokyo')).toMatchObject({
    riskLevel: 4,
    levelProvenance: { origin: 'import' },
  });
});

it('warns that a calm guide is older than a raised level', async () => {
  await importTestAdvisories(server, 'canada', buildCanadaIndex({ code: 'CH', state: 3 }));

  const expectedLead =
    /^\*\*Canada advises against all travel to Switzerland.\*\* That advice is newer/;
  expect((await getCountry(database, 'CH')).sections.security).toMatch(expectedLead);
  expect((await getCityByName(server, 'Geneva')).sections.security).toMatch(expectedLead);
});

it("adds the text after the guide's, with its government, date and licence", async () => {
  const original = await getCountry(database, 'IS');

  await importTestAdvisories(server, 'canada', buildCanadaPage({ code: 'IS', eng }));

  const { security } = (await getCountry(database, 'IS')).sections;
  expect(security).toContain(`${original.sections.security}\n\n## Crime (Canada)\n\nThieves work`);
  expect(security).toMatch(/Global Affairs Canada.*5 Jan 2027.*Open Government Licence – Canada/);
});

it("replaces only Canada's missions with the offices of a newer page", async () => {
  const offices = [{ type: 'Consulate of Canada', city: 'Graz', 'country-iso': 'AT' }];

  await importTestAdvisories(server, 'canada', buildCanadaPage({ code: 'AT', eng: { offices } }));

  const { embassyContacts } = (await getCountry(database, 'AT')).sections;
  expect(embassyContacts).toContain('Consulate of Canada, Graz');
  expect(embassyContacts).not.toContain('Embassy of Canada, Vienna');
  expect(embassyContacts).toContain('US Embassy, Vienna');
});

it('changes nothing when a file is imported again', async () => {
  const page = buildCanadaPage({ code: 'IE', state: 1, eng });
  await importTestAdvisories(server, 'canada', page);
  const importedCountry = await getCountry(database, 'IE');

  await importTestAdvisories(server, 'canada', page);

  expect(await getCountry(database, 'IE')).toEqual(importedCountry);
});

it('changes nothing for a file that is older than the baseline', async () => {
  const page = buildCanadaPage({ code: 'HT', state: 3, eng, publishedAt: '2020-01-01T00:00:00Z' });

  expect((await importTestAdvisories(server, 'canada', page)).changedPageCount).toBe(0);
});

it('gives the same page in either order of import', async () => {
  const olderPage = buildCanadaPage({ code: 'FR', state: 3, publishedAt: EARLIER_PUBLISHED_AT });
  const files = [
    await readTestAdvisoryFile('canada', olderPage),
    await readTestAdvisoryFile('canada', buildCanadaPage({ code: 'FR', state: 2, eng })),
    await readTestAdvisoryFile('canada', buildCanadaIndex({ code: 'FR', state: 1 })),
    await readTestAdvisoryFile('uk', buildUkPage({ slug: 'france' })),
    await readTestAdvisoryFile('us', [buildUsItem('fra', 1)]),
  ];

  const page = await previewImport(files, 'FR');

  expect(page.riskLevel).toBe(4);
  expect(await previewImport(files.toReversed(), 'FR')).toEqual(page);
});

it('keeps the text when a newer index repeats its level', async () => {
  const page = buildCanadaPage({ code: 'LU', state: 0, eng, publishedAt: EARLIER_PUBLISHED_AT });
  await importTestAdvisories(server, 'canada', page);

  await importTestAdvisories(server, 'canada', buildCanadaIndex({ code: 'LU', state: 0 }));

  expect((await getCountry(database, 'LU')).sections.security).toContain('night ferry');
});

it('withholds the text when a newer index changes its level', async () => {
  const page = buildCanadaPage({ code: 'MT', state: 0, eng, publishedAt: EARLIER_PUBLISHED_AT });
  await importTestAdvisories(server, 'canada', page);

  await importTestAdvisories(server, 'canada', buildCanadaIndex({ code: 'MT', state: 2 }));

  expect((await getCountry(database, 'MT')).sections.security).not.toContain('night ferry');
});

it('reports the Canary Islands and the Azores, and leaves Spain and Portugal alone', async () => {
  const index = buildCanadaIndex({ code: 'IC', state: 3 }, { code: 'PT-20', state: 3 });

  const { changedPageCount, fileResults } = await importTestAdvisories(server, 'canada', index);

  expect(changedPageCount).toBe(0);
  expect(fileResults[0]?.unmappedEntries).toHaveLength(2);
});

it("returns a city to its country's level once the regional warnings are lifted", async () => {
  const original = await getCityByName(server, 'Tijuana');

  await importTestAdvisories(server, 'uk', buildUkPage({ slug: 'mexico' }));

  const city = await getCityByName(server, 'Tijuana');
  expect([original.riskLevel, city.riskLevel]).toEqual([4, 3]);
});

it("keeps an analyst's section", async () => {
  const analyst = await createTestUser(server, { role: 'analyst' });
  await editTestContent(analyst, { countryCode: 'CZ', sections: { security: 'Our own view.' } });

  await importTestAdvisories(server, 'canada', buildCanadaPage({ code: 'CZ', eng }));

  expect((await getCountry(database, 'CZ')).sections.security).toBe('Our own view.');
});

it('ends the confirmation of only those sections whose text changes', async () => {
  const analyst = await createTestUser(server, { role: 'analyst' });
  await editTestContent(analyst, {
    countryCode: 'HU',
    confirmedSections: ['security', 'etiquette'],
  });

  await importTestAdvisories(server, 'canada', buildCanadaPage({ code: 'HU', eng }));

  expect((await getCountry(database, 'HU')).sectionProvenance).toMatchObject({
    security: { origin: 'import', isReviewed: false },
    etiquette: { isReviewed: true },
  });
});
