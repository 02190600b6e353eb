import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import { buildCanadaPage, importTestAdvisories } from '../../../test/factories/advisories.js';
import { editTestContent, getCityByName } from '../../../test/factories/destinations.js';
import { startTestServer } from '../../../test/server.js';
import { DATA_DIRECTORY } from './baseline/files.js';
import { getCountry } from './queries.js';
import { seedDestinations } from './seed.js';

const server = await startTestServer();

/** Returns a copy of the data directory with one replacement in one file. */
async function copyDataDirectory(
  fileName: string,
  pattern: string,
  replacement: string,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'farwatch-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(DATA_DIRECTORY, directory, { recursive: true });
  const path = join(directory, fileName);
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
  return directory;
}

it('changes no page when it runs again', async () => {
  await seedDestinations(server.database);

  expect((await seedDestinations(server.database)).changedPageCount).toBe(0);
});

it("keeps an analyst's level and text", async () => {
  const analyst = await createTestUser(server, { role: 'analyst' });
  const changes = { riskLevel: 3, sections: { security: 'A typhoon is near.' } };
  await editTestContent(analyst, { countryCode: 'JP', ...changes });
  await editTestContent(analyst, { cityId: (await getCityByName(server, 'Seoul')).id, ...changes });

  await seedDestinations(server.database);

  expect(await getCountry(server.database, 'JP')).toMatchObject(changes);
  expect(await getCityByName(server, 'Seoul')).toMatchObject(changes);
});

it('keeps a newer import', async () => {
  await importTestAdvisories(server, 'canada', buildCanadaPage({ code: 'PT', state: 3 }));
  const importedCountry = await getCountry(server.database, 'PT');

  await seedDestinations(server.database);

  expect(await getCountry(server.database, 'PT')).toEqual(importedCountry);
});

it("applies a corrected file and keeps the city's id", async () => {
  const { id } = await getCityByName(server, 'Geneva');
  const directory = await copyDataDirectory('advisories.csv', 'CH,canada,1', 'CH,canada,3');

  await seedDestinations(server.database, directory);

  expect(await getCityByName(server, 'Geneva')).toMatchObject({ id, riskLevel: 4 });
});

it.each([
  ['embassies.csv', '+81354126200', '+8135', 'column phones: must be valid'],
  ['cities.csv', 'Europe/Andorra', 'Europe/Atlantis', 'column time_zone: must be an IANA'],
  ['country-guides/JP.yaml', 'summary:', 'sumary:', 'JP.yaml has 2 errors'],
  ['cities.csv', ',Maiduguri,', ',Yerwa,', 'NG.yaml: "Maiduguri" must match one row'],
])('refuses %s when "%s" becomes "%s"', async (fileName, pattern, replacement, expectedMessage) => {
  const directory = await copyDataDirectory(fileName, pattern, replacement);

  await expect(seedDestinations(server.database, directory)).rejects.toThrow(expectedMessage);
});
