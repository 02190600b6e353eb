import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp, findButton, launchApp, openMenuItem, pressButton } from '../../../test/app';
import { returnToForeground, setOnline } from '../../../test/device';
import { TEST_TOKEN } from '../../../test/testApi';

const findHome = () => findButton('Open menu');
const findSignIn = () => findButton('Sign in');

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('opens Home from the cache while the server has not answered', async () => {
  const app = await launchApp();
  await findHome();
  app.api.holdRoute('GET /me');

  await app.launch();

  expect(await findHome()).toBeOnTheScreen();
});

it('returns to Sign-in when the session has expired', async () => {
  const app = await launchApp();
  await findHome();
  app.api.state.userByToken.clear();

  await returnToForeground();

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('wipes the cache when the session has expired', async () => {
  const app = await launchApp();
  await findHome();
  expect(await readStorageText()).toContain('/me');
  app.api.state.userByToken.clear();

  await returnToForeground();

  await waitFor(async () => expect(await readStorageText()).not.toContain('/me'));
});

it('returns to Sign-in when the subscription has lapsed', async () => {
  await launchApp({ isSubscribed: false });

  await findSignIn();

  expect(screen.getByText("Your organisation's subscription is inactive")).toBeOnTheScreen();
});

it.each([200, 401])(
  'shows the cached page as offline when a portal answers %i with HTML',
  async (status) => {
    const { api } = await launchApp();
    await openMenuItem('Destinations');
    await pressButton(/^Kenya\./);
    await screen.findByText('Sample security text for Kenya.');
    api.overrideRoute('GET /countries/KE', (_request, response) =>
      response.status(status).send('<html>Hotel Wi-Fi</html>'),
    );

    await returnToForeground();

    expect(await screen.findByText(/^Offline — last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Sample security text for Kenya.')).toBeOnTheScreen();
  },
);

it('keeps the cache after a failed keychain read', async () => {
  const app = await launchApp();
  await findHome();
  app.services.tokenStorage.getItem.mockRejectedValue(new Error('User interaction is not allowed'));

  await app.launch();

  await screen.findByText('Unlock your phone and try again.');
  expect(await AsyncStorage.getAllKeys()).toContain('reply:/me');
});

it('discards a token that the keychain kept across a reinstall', async () => {
  const app = await createTestApp();
  await AsyncStorage.clear();

  await app.launch();

  await findSignIn();
  expect(await app.services.tokenStorage.getItem('sessionToken')).toBeNull();
});

it('retries a failed keychain read on foreground', async () => {
  const app = await createTestApp();
  await app.services.tokenStorage.getItem.withImplementation(
    () => Promise.reject(new Error('User interaction is not allowed')),
    async () => {
      await app.launch();
      await screen.findByText('Unlock your phone and try again.');
    },
  );

  await returnToForeground();

  expect(await findHome()).toBeOnTheScreen();
});

it('loads an uncached account when the connection returns', async () => {
  await setOnline(false);
  await launchApp();
  await screen.findByText("Couldn't open your account");

  await setOnline(true);

  expect(await findHome()).toBeOnTheScreen();
});

it('sends a queued revocation when the connection returns', async () => {
  const app = await createTestApp({ isSignedIn: false });
  await app.services.tokenStorage.setItem('tokensToRevoke', TEST_TOKEN);
  await setOnline(false);
  await app.launch();
  await findSignIn();

  await setOnline(true);

  await waitFor(() => expect(app.api.state.userByToken.has(TEST_TOKEN)).toBe(false));
});
