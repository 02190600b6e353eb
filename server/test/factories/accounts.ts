import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import supertest from 'supertest';
import type { Database, Tables } from '../../src/database/connection.js';
import { createSession } from '../../src/features/auth/sessions.js';
import { replaceSsoSettings, type SsoSettings } from '../../src/features/sso/settings.js';

interface ServerAddress {
  database: Database;
  url: string;
}

export function createTestOrganisation(
  { database }: Pick<ServerAddress, 'database'>,
  overrides: Partial<Insertable<Tables['organisations']>> = {},
) {
  return database
    .insertInto('organisations')
    .values({
      slug: randomUUID(),
      name: 'Test Organisation',
      subscriptionActive: true,
      entitlements: { assistance: true, tracking: true, deviceLocate: true },
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates an organisation whose users sign in at example.com through `provider`. */
export async function createSsoOrganisation(
  server: Pick<ServerAddress, 'database'>,
  provider: Omit<SsoSettings, 'domains'>,
  overrides: Partial<Insertable<Tables['organisations']>> = {},
) {
  const organisation = await createTestOrganisation(server, { ssoEnabled: true, ...overrides });
  await replaceSsoSettings(server.database, organisation.id, {
    ...provider,
    domains: ['example.com'],
  });
  return organisation;
}

export function createApiClient({ url }: Pick<ServerAddress, 'url'>, token: string) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Creates a signed-in traveller, in a new organisation unless `orgId` is given. */
export async function createTestUser(
  server: ServerAddress,
  overrides: Partial<Insertable<Tables['users']>> = {},
) {
  const orgId = overrides.orgId ?? (await createTestOrganisation(server)).id;
  const user = await server.database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.com`, ...overrides, orgId })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, user.id, 'password');
  return { ...user, token, api: createApiClient(server, token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
