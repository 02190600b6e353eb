import type { Command } from 'commander';
import type { Transaction } from 'kysely';
import type { Tables } from '../database/connection.js';
import { runWithDatabase } from './database.js';

export interface ImportOptions {
  dryRun?: boolean;
}

export function addImportCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .option('--dry-run', 'check the input and print the result, but save nothing');
}

/** Runs `action` in one transaction, which a dry run rolls back, and prints the summary it returns. */
export function runImport(
  { dryRun }: ImportOptions,
  action: (transaction: Transaction<Tables>) => Promise<string>,
): Promise<void> {
  return runWithDatabase(async ({ database }) => {
    const transaction = await database.startTransaction().execute();
    const summary = await action(transaction).catch(async (error: unknown) => {
      await transaction.rollback().execute();
      throw error;
    });
    await (dryRun ? transaction.rollback() : transaction.commit()).execute();
    console.log(dryRun ? `${summary}\nDry run: nothing was saved.` : summary);
  });
}

/** For example "2 created, 0 updated, 1 unchanged". */
export function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${count} ${name}`)
    .join(', ');
}
