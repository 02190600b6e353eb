import type { Command } from 'commander';
import { importOrganisations } from '../../features/accounts/import-organisations.js';
import { organisationListSchema } from '../../features/accounts/organisation-schema.js';
import { buildReachabilityReport } from '../../features/accounts/reachability.js';
import { readJsonFile } from '../../imports/json-file.js';
import { runWithDatabase } from '../database.js';
import {
  addImportCommand,
  formatCounts,
  runImport,
  type ImportOptions,
} from '../import-command.js';

async function importOrganisationFile(path: string, options: ImportOptions): Promise<void> {
  const records = await readJsonFile(path, organisationListSchema);
  await runImport(options, async (transaction) => {
    const counts = await importOrganisations(transaction, records);
    return `Organisations: ${formatCounts(counts)}.`;
  });
}

function printReachabilityReport(options: { organisation: string }): Promise<void> {
  return runWithDatabase(async ({ database }) => {
    console.log(await buildReachabilityReport(database, options.organisation));
  });
}

export function addOrganisationCommands(program: Command): void {
  addImportCommand(program, 'import-organisations')
    .description('create or replace organisations')
    .argument(
      '<file>',
      'JSON array of slug, name, subscriptionActive, entitlements { assistance, tracking, deviceLocate }; ' +
        'optional assistancePhone, locateUrl, sso { issuer, clientId, clientSecret, domains }',
    )
    .action(importOrganisationFile);

  program
    .command('report-reachability')
    .description('print CSV of the users who would get no push, with the reason')
    .requiredOption('--organisation <slug>', 'the organisation to report on')
    .action(printReachabilityReport);
}
