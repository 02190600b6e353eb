import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createTestStore } from '../../test/store';
import { destinationsApi } from '../features/destinations/endpoints';
import { selectToken, sessionStarted } from '../store/session';

const { getCountry } = destinationsApi.endpoints;
const loadKenya = () => getCountry.initiate('KE', { forceRefetch: true });
const CACHE_KEY = 'reply:/countries/KE';

it('keeps the cached reply when the server confirms its ETag', async () => {
  const { api, store } = await createTestStore();
  await store.dispatch(loadKenya());
  api.overrideRoute('GET /countries/KE', (request, response) => {
    response.status(request.headers['if-none-match'] ? 304 : 500).end();
  });

  const result = await store.dispatch(loadKenya());

  expect(result).toMatchObject({ isSuccess: true, data: { name: 'Kenya' } });
});

it('revalidates a reply that it served from the cache', async () => {
  const { api, store } = await createTestStore();
  await store.dispatch(loadKenya());
  store.dispatch(destinationsApi.util.resetApiState());
  api.state.countries[0]!.riskLevel = 5;

  await store.dispatch(loadKenya());

  await waitFor(() => expect(getCountry.select('KE')(store.getState()).data?.riskLevel).toBe(5));
});

it.each(['{"data":', '{"data":{"name":"Old format"}}'])(
  'treats the cache entry %s as a miss',
  async (entry) => {
    const { store } = await createTestStore();
    await AsyncStorage.setItem(CACHE_KEY, entry);

    const result = await store.dispatch(loadKenya());

    expect(result.data?.name).toBe('Kenya');
  },
);

it('returns the reply when the storage is full', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { store } = await createTestStore();

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => store.dispatch(loadKenya()).unwrap(),
  );

  expect(getCountry.select('KE')(store.getState()).data?.name).toBe('Kenya');
});

it('refuses a reply that does not match the contract', async () => {
  const { api, store } = await createTestStore();
  api.overrideRoute('GET /countries/KE', (_request, response) => response.json({ name: 'Kenya' }));

  const result = await store.dispatch(loadKenya());

  expect(result.error).toEqual({ code: 'invalid_response' });
});

it.each([200, 401])("treats a portal's HTML page with status %i as unreachable", async (status) => {
  const { api, store } = await createTestStore();
  api.overrideRoute('GET /countries/KE', (_request, response) =>
    response.status(status).send('<html>Hotel Wi-Fi</html>'),
  );

  const result = await store.dispatch(loadKenya());

  expect(result.error).toEqual({ code: 'unreachable' });
});

it.each([
  [0, 'unreachable'],
  [15_000, 'timeout'],
])('reports a connection that fails after %i ms as %s', async (elapsedMs, expectedCode) => {
  const { api, store } = await createTestStore();
  const clock = jest.spyOn(Date, 'now');
  api.overrideRoute('GET /countries/KE', ({ socket }) => {
    clock.mockReturnValue(Date.now() + elapsedMs);
    socket.destroy();
  });

  const result = await store.dispatch(loadKenya());
  clock.mockRestore();

  expect(result.error).toEqual({ code: expectedCode });
});

describe('a reply that arrives after the session has changed', () => {
  async function createSwitchingStore() {
    const { api, store } = await createTestStore();
    api.overrideRoute('GET /countries/KE', (_request, _response, next) => {
      store.dispatch(sessionStarted('newer-token'));
      next();
    });
    return { api, store };
  }

  it('does not end the new session with its 401', async () => {
    const { api, store } = await createSwitchingStore();
    api.state.userByToken.clear();

    await store.dispatch(loadKenya());

    expect(selectToken(store.getState())).toBe('newer-token');
  });

  it('is not cached', async () => {
    const { store } = await createSwitchingStore();

    await store.dispatch(loadKenya());

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });
});
