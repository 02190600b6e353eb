import { buildCountry } from '../dev/fake-api/destinationBuilders';
import { buildFakeUser } from '../dev/fake-api/state';
import { createApiClient } from '../src/api/client';
import { createStore } from '../src/createStore';
import { startSession } from '../src/features/auth/session';
import { createFakeServices } from './fakes/services';
import { startTestApi, TEST_TOKEN } from './testApi';

/** A signed-in store on the fake API, with no screens. */
export async function createTestStore() {
  const api = await startTestApi(buildFakeUser(), {
    incidents: [],
    countries: [buildCountry()],
    cities: [],
  });
  const services = createFakeServices();
  const { store } = createStore({ services, apiClient: createApiClient(api.url) });
  await store.dispatch(startSession(TEST_TOKEN));
  return { api, services, store };
}
