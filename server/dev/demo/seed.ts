import type { Database } from '../../src/database/connection.js';
import { seedDemoOrganisations, seedDemoUsers, type SsoClient } from './accounts.js';
import { seedDemoAudience, seedDemoDeliveries } from './audience.js';
import { seedDemoIncidents } from './incidents.js';
import { seedDemoTraveller } from './traveller.js';

/** Seeds once. Only the organisations are rewritten each time, for the provider's current address. */
export async function seedDemoData(database: Database, ssoClient: SsoClient): Promise<void> {
  await seedDemoOrganisations(database, ssoClient);
  const existingUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) return;

  await seedDemoUsers(database);
  await seedDemoTraveller(database);
  await seedDemoAudience(database);
  await seedDemoIncidents(database);
  await seedDemoDeliveries(database);
}
