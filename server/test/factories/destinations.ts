import type { Database } from '../../src/database/connection.js';
import { getCity } from '../../src/features/destinations/queries.js';
import type { City, ContentPatch, ContentRevision } from '../../src/http/generated/types.gen.js';
import type { TestUser } from './accounts.js';

export async function getCityByName(
  { database }: { database: Database },
  name: string,
): Promise<City> {
  const { id } = await database
    .selectFrom('cities')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return getCity(database, id);
}

/** Patches the current revision of a country or city. */
export async function editTestContent(
  { api }: Pick<TestUser, 'api'>,
  patch: Omit<ContentPatch, 'revision'>,
): Promise<ContentRevision> {
  const path = patch.cityId ? `/cities/${patch.cityId}` : `/countries/${patch.countryCode}`;
  const { revision } = (await api.get(path).expect(200)).body as ContentRevision;
  const response = await api
    .patch('/content')
    .send({ ...patch, revision })
    .expect(200);
  return response.body as ContentRevision;
}
