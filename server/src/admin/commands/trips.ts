import { Option, type Command } from 'commander';
import { DATE_ORDERS, type DateOrder } from '../../features/trips/date-time-parser.js';
import { importTrips } from '../../features/trips/import-trips.js';
import { tripRowSchema } from '../../features/trips/trip-row.js';
import { readCsvFile } from '../../imports/csv-file.js';
import {
  addImportCommand,
  formatCounts,
  runImport,
  type ImportOptions,
} from '../import-command.js';

interface TripImportOptions extends ImportOptions {
  organisation: string;
  dateOrder?: DateOrder;
}

async function importTripFile(path: string, options: TripImportOptions): Promise<void> {
  const { organisation: organisationSlug, dateOrder } = options;
  const rows = await readCsvFile(path, tripRowSchema);
  await runImport(options, async (transaction) => {
    const result = await importTrips(transaction, rows, { organisationSlug, dateOrder });
    const notes = result.unknownDestinations.map(
      (name) => `"${name}" is not a known city. Its segments show no risk level.`,
    );
    return [...notes, `Trips: ${formatCounts(result.counts)}.`].join('\n');
  });
}

export function addTripCommands(program: Command): void {
  addImportCommand(program, 'import-trips')
    .description('create, replace or cancel trips')
    .argument(
      '<file>',
      'CSV with one row per segment: email, trip_reference, title, type, from, to, start_at, end_at; optional cancelled',
    )
    .requiredOption('--organisation <slug>', "the travellers' organisation")
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(
        DATE_ORDERS,
      ),
    )
    .action(importTripFile);
}
