import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/server.js';
import { prepareQuery, type ParameterFactory } from './prepared-query.js';

const { database } = await startTestServer();

const queryCountryName = prepareQuery((database, parameter: ParameterFactory<{ code: string }>) =>
  database
    .selectFrom('countries')
    .select('name as countryName')
    .where('code', '=', parameter('code')),
);

it('uses the values of each call', async () => {
  const rows = await Promise.all(
    ['KE', 'FR', 'ZZ'].map((code) => queryCountryName(database, { code })),
  );

  expect(rows).toEqual([{ countryName: 'Kenya' }, { countryName: 'France' }, undefined]);
});

it('prepares the statement once on a connection', async () => {
  const { rows } = await database.connection().execute(async (connection) => {
    await queryCountryName(connection, { code: 'KE' });
    await queryCountryName(connection, { code: 'FR' });
    return sql`select from pg_prepared_statements where statement like '%country_name%'`.execute(
      connection,
    );
  });

  expect(rows).toHaveLength(1);
});
