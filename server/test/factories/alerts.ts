import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.js';
import type {
  AlertPage,
  DeliveryReport,
  DevicePlatform,
} from '../../src/http/generated/types.gen.js';
import { createTestOrganisation, createTestUser, type TestUser } from './accounts.js';
import { createTestProfile } from './profiles.js';

/** Registers a device and returns its token. */
export async function registerTestDevice(
  { api }: Pick<TestUser, 'api'>,
  platform: DevicePlatform = 'ios',
): Promise<string> {
  const token = randomBytes(32).toString('hex');
  await api.put('/push-token').send({ token, platform }).expect(204);
  return token;
}

/** Creates a traveller with a device, and a profile that matches the default test incident. */
export async function createTestRecipient(
  server: { database: Database; url: string },
  platform: DevicePlatform = 'ios',
) {
  const user = await createTestUser(server);
  const profile = await createTestProfile(user);
  return { ...user, profile, deviceToken: await registerTestDevice(user, platform) };
}

/** Inserts travellers who follow Kenya at every level. Their devices alternate between platforms. */
export async function insertKenyaRecipients(
  { database }: { database: Database },
  recipientCount: number,
): Promise<void> {
  const organisation = await createTestOrganisation({ database });
  await sql`
    with new_users as (
      insert into users (email, org_id)
      select gen_random_uuid() || '@example.com', ${organisation.id}
      from generate_series(1, ${recipientCount})
      returning id
    ), new_profiles as (
      insert into alert_profiles (user_id, name, area_type, country_code, min_threat)
      select id, 'Kenya', 'country', 'KE', 1 from new_users
    )
    insert into devices (user_id, token, platform)
    select
      id,
      encode(sha256(id::text::bytea), 'hex'),
      case when row_number() over () % 2 = 0 then 'ios' else 'android' end
    from new_users`.execute(database);
}

export async function fetchAlertPage(
  { api }: Pick<TestUser, 'api'>,
  query: { unread?: boolean; cursor?: string | null } = {},
): Promise<AlertPage> {
  const response = await api.get('/alerts').query(query).expect(200);
  return response.body as AlertPage;
}

export async function markLatestAlertRead(
  user: Pick<TestUser, 'api'>,
  revision?: number,
): Promise<void> {
  const { items } = await fetchAlertPage(user);
  await user.api.post(`/alerts/${items[0]?.id}/read`).send({ revision }).expect(204);
}

export async function fetchDeliveryReport(
  { api }: Pick<TestUser, 'api'>,
  incident: { id: string },
): Promise<DeliveryReport> {
  const response = await api.get(`/incidents/${incident.id}/delivery`).expect(200);
  return response.body as DeliveryReport;
}
