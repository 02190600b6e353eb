import { randomBytes } from 'node:crypto';
import {
  loadDevDatabaseUrl,
  queryMaintenanceDatabase,
  replaceDatabaseName,
} from '../dev/postgres.js';

/** Creates a throwaway database, as a copy of `templateName`, on the development PostgreSQL server. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const serverUrl = loadDevDatabaseUrl();
  const name = `farwatch_test_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(serverUrl, `create database ${name} template ${templateName}`);

  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: async () => {
      await queryMaintenanceDatabase(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
