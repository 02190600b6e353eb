import { Option, type Command } from 'commander';
import type { NamedAdvisoryFile } from '../../features/advisories/read-file.js';
import { GOVERNMENT_IDS } from '../../features/destinations/governments.js';
import type { Government } from '../../http/generated/types.gen.js';
import { OperatorError } from '../../operator-error.js';
import { runWithDatabase } from '../database.js';
import { addImportCommand, runImport, type ImportOptions } from '../import-command.js';

// The content modules are imported on use, because loading them doubles the start-up of any command.

async function seedBaseline(): Promise<void> {
  const { seedDestinations } = await import('../../features/destinations/seed.js');
  await runWithDatabase(async ({ database }) => {
    const { countryCount, cityCount, changedPageCount } = await seedDestinations(database);
    console.log(
      `Loaded ${countryCount} countries and ${cityCount} cities. Pages changed: ${changedPageCount}.`,
    );
  });
}

/** One failed download must not hold back the other countries, so it only fails the exit status. */
async function importAdvisoryFiles(
  paths: string[],
  options: ImportOptions & { source: Government },
): Promise<void> {
  const { importAdvisories } = await import('../../features/advisories/import-advisories.js');
  const { readAdvisoryFile } = await import('../../features/advisories/read-file.js');
  const { formatImportReport } = await import('../../features/advisories/report.js');

  const files: NamedAdvisoryFile[] = [];
  const errorMessages: string[] = [];
  for (const [index, path] of paths.entries()) {
    console.log(`[${index + 1}/${paths.length}] Reading ${path}`);
    try {
      files.push(await readAdvisoryFile(path, options.source));
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      errorMessages.push(error.message);
    }
  }

  if (files.length > 0) {
    await runImport(
      options,
      async (transaction) => `\n${formatImportReport(await importAdvisories(transaction, files))}`,
    );
  }
  if (errorMessages.length > 0) {
    throw new OperatorError(
      [`Files refused: ${errorMessages.length} of ${paths.length}.`, ...errorMessages].join('\n'),
    );
  }
}

export function addDestinationCommands(program: Command): void {
  program
    .command('seed-destinations')
    .description("load the baseline countries and cities, keeping analysts' work and newer imports")
    .action(seedBaseline);

  addImportCommand(program, 'import-advisories')
    .description("update levels and country pages from a government's travel advisories")
    .argument('<file...>', "files in the publisher's JSON format")
    .addOption(
      new Option('--source <government>', 'the publisher')
        .choices(GOVERNMENT_IDS)
        .makeOptionMandatory(),
    )
    .action(importAdvisoryFiles);
}
