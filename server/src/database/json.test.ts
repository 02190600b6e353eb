import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/server.js';
import { buildJsonObject } from './json.js';

const { database } = await startTestServer();

it('equals the selected row in a session that is not in UTC', async () => {
  const columns = [
    'cities.countryCode',
    'cities.aliases',
    'cities.lat',
    'cities.updatedAt',
  ] as const;

  const { json, ...row } = await database.transaction().execute(async (transaction) => {
    await sql`set local time zone 'Asia/Kathmandu'`.execute(transaction);
    return transaction
      .selectFrom('cities')
      .select([...columns, buildJsonObject(columns).as('json')])
      .executeTakeFirstOrThrow();
  });

  expect(json).toEqual(row);
});
