import type { TestProject } from 'vitest/node';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { seedDestinations } from '../src/features/destinations/seed.js';
import { createLogger } from '../src/logger.js';
import { createTemporaryDatabase } from './database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Builds the migrated and seeded database that each test file copies. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase();
  const connection = connectDatabase(template.url, createLogger('warn'));
  await migrateDatabase(connection);
  await seedDestinations(connection.database);
  await connection.pool.end();

  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
