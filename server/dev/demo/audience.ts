import { sql } from 'kysely';
import demoIncidents from '../../../dev/demo-data/incidents.json' with { type: 'json' };
import type { Database } from '../../src/database/connection.js';

const USER_COUNT = 300;

/** Adds travellers who cannot sign in, each following some countries, so that reports have counts. */
export async function seedDemoAudience(database: Database): Promise<void> {
  const countryCodes = [...new Set(demoIncidents.map(({ countryCode }) => countryCode))];
  await sql`
    with audience as (
      insert into users (email, org_id)
      select 'audience-' || index || '@example.com', (select org_id from users where role = 'analyst')
      from generate_series(1, ${USER_COUNT}) as index
      returning id, email
    )
    insert into alert_profiles (user_id, name, area_type, country_code, min_threat)
    select id, code, 'country', code, 1
    from audience, unnest(${countryCodes}::text[]) as code
    where hashtext(email || code) % 3 = 0`.execute(database);
}

/** The audience has no phones, so its pushes and reads are written directly. */
export async function seedDemoDeliveries(database: Database): Promise<void> {
  await sql`
    insert into push_deliveries (incident_id, revision, user_id, device_id, sent_at)
    select incident_id, revision, user_id, gen_random_uuid(), updated_at + interval '0.4 seconds'
    from alerts where random() < 0.95;

    update alerts set read_at = now()
    from users where users.id = user_id and email like 'audience-%' and random() < 0.6`.execute(
    database,
  );
}
