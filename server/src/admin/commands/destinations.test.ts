import { expect, it } from 'vitest';
import { runAdminCommand } from '../../../test/admin-command.js';
import { buildUsItem } from '../../../test/factories/advisories.js';
import { startTestServer } from '../../../test/server.js';
import { writeTemporaryFile } from '../../../test/temporary-file.js';
import { getCountry } from '../../features/destinations/queries.js';

const { config, database } = await startTestServer();

function writeUsFile(...items: object[]) {
  return writeTemporaryFile(JSON.stringify(items));
}

function runUsImport(...args: string[]) {
  return runAdminCommand(config.DATABASE_URL, ['import-advisories', '--source', 'us', ...args]);
}

it('prints the counts of a seed', async () => {
  const { stdout } = await runAdminCommand(config.DATABASE_URL, ['seed-destinations']);

  expect(stdout).toBe('Loaded 250 countries and 1081 cities. Pages changed: 0.');
});

it("reports a file's age, the changed levels and the unmapped entries", async () => {
  const path = await writeUsFile(buildUsItem('jpn', 4), buildUsItem('zzz', 1));

  const { stdout } = await runUsImport(path);

  expect(stdout).toMatch(/2027-01-05 +\d+ days/);
  expect(stdout).toMatch(/^Japan +1 +5$/m);
  expect(stdout).toMatch(/^Destination zzz +its Link names no known country$/m);
});

it('saves nothing on a dry run', async () => {
  const { stdout } = await runUsImport(await writeUsFile(buildUsItem('isl', 4)), '--dry-run');

  expect(stdout).toMatch(/^Iceland +1 +5$/m);
  expect((await getCountry(database, 'IS')).riskLevel).toBe(1);
});

it('says that an older file changes nothing', async () => {
  const path = await writeUsFile(buildUsItem('ukr', 1, { Updated: '2020-01-01T00:00:00Z' }));

  expect((await runUsImport(path)).stdout).toContain('older than the stored data');
});

it('fails for a truncated file but imports the others', async () => {
  const truncatedPath = await writeTemporaryFile('[{"Title": "Ken');

  const result = await runUsImport(truncatedPath, await writeUsFile(buildUsItem('prt', 3)));

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`${truncatedPath} is not valid JSON`),
  });
  expect((await getCountry(database, 'PT')).riskLevel).toBe(4);
});
