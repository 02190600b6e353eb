import type { Command } from 'commander';
import { migrateDatabase } from '../../database/migrations.js';
import { runWithConnection } from '../database.js';

export function addMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(() =>
      runWithConnection(async (connection) => {
        for (const name of await migrateDatabase(connection)) console.log(`Applied ${name}`);
        console.log('The database is up to date.');
      }),
    );
}
