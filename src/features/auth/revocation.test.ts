import AsyncStorage from '@react-native-async-storage/async-storage';
import { setOnline } from '../../../test/device';
import { createTestStore } from '../../../test/store';
import { TEST_TOKEN } from '../../../test/testApi';
import { destinationsApi } from '../destinations/endpoints';
import { sendQueuedRevocations } from './revocation';
import { signOut } from './session';

it('revokes the session on the server at sign-out', async () => {
  const { api, store } = await createTestStore();

  await store.dispatch(signOut());

  expect(api.state.userByToken.has(TEST_TOKEN)).toBe(false);
});

it('wipes the cache at once when signing out offline', async () => {
  const { store } = await createTestStore();
  await store.dispatch(destinationsApi.endpoints.getCountry.initiate('KE'));
  await setOnline(false);

  await store.dispatch(signOut());

  expect(await AsyncStorage.getItem('reply:/countries/KE')).toBeNull();
});

it('keeps the token queued when a portal answers the revocation', async () => {
  const { api, services, store } = await createTestStore();
  api.overrideRoute('POST /auth/logout', (_request, response) => response.send('<html></html>'));

  await store.dispatch(signOut());

  expect(await services.tokenStorage.getItem('tokensToRevoke')).toBe(TEST_TOKEN);
});

it('does not repeat a revocation that succeeded', async () => {
  const { api, store } = await createTestStore();
  await store.dispatch(signOut());

  await store.dispatch(sendQueuedRevocations());

  expect(api.listRequests('POST /auth/logout')).toHaveLength(1);
});
