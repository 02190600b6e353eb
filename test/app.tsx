import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import demoAccounts from '../dev/demo-data/accounts.json';
import { buildCity, buildCountry } from '../dev/fake-api/destinationBuilders';
import { buildFakeUser, type FakeUser } from '../dev/fake-api/state';
import { App } from '../src/App';
import { SESSION_MARKER_KEY } from '../src/features/auth/session';
import type { Permission } from '../src/services/permission';
import { createFakeServices } from './fakes/services';
import { startTestApi, TEST_TOKEN, type FakeContent } from './testApi';

export interface AppSetup extends Partial<FakeUser>, Partial<FakeContent> {
  isSignedIn?: boolean;
  locationPermission?: Permission['status'];
  notificationPermission?: Permission['status'];
}

/** Sets up the fake API and a phone with a stored session. Arrange further, then call `launch`. */
export async function createTestApp({
  isSignedIn = true,
  locationPermission = 'undetermined',
  notificationPermission = 'undetermined',
  incidents = [],
  countries = [buildCountry()],
  cities = [buildCity()],
  ...userFields
}: AppSetup = {}) {
  const user = buildFakeUser(userFields);
  const api = await startTestApi(user, { incidents, countries, cities });

  const services = createFakeServices();
  services.location.permission.status = locationPermission;
  services.notifications.permission.status = notificationPermission;
  if (isSignedIn) {
    await services.tokenStorage.setItem('sessionToken', TEST_TOKEN);
    await AsyncStorage.setItem(SESSION_MARKER_KEY, 'true');
  }

  return {
    user,
    api,
    services,
    /** Starts the app from cold. A second call is a restart that keeps the phone's storage. */
    async launch() {
      await cleanupAsync();
      // Replies and socket events arrive from the network at any time, so act() cannot wrap them.
      Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
      await renderAsync(<App services={services} apiUrl={api.url} />);
    },
  };
}

export async function launchApp(setup?: AppSetup) {
  const app = await createTestApp(setup);
  await app.launch();
  return app;
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openMenuItem(label: string): Promise<void> {
  await pressButton('Open menu');
  await pressByRole('menuitem', new RegExp(`^${label}`));
}

export async function signIn({
  email = 'traveller@example.com',
  password = demoAccounts.password,
} = {}): Promise<void> {
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
