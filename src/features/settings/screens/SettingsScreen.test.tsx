import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createRecipientApp } from '../../../../test/alerts';
import { findButton, openMenuItem, pressButton, pressByRole } from '../../../../test/app';
import { returnToForeground, setOnline } from '../../../../test/device';
import { TEST_DEVICE } from '../../../../test/fakes/notifications';

const NOTIFICATIONS_WARNING = /^Notifications are off for Farwatch/;
const REGISTRATION_WARNING = /^This phone isn't registered/;

async function openSettings() {
  const app = await createRecipientApp();
  await app.launch();
  await screen.findByText('Alerts are on');
  await openMenuItem('Settings');
  return app;
}

it('turns push off on the server', async () => {
  const { user } = await openSettings();

  await pressByRole('switch', 'Push alerts');

  await waitFor(() => expect(user.account.user.pushEnabled).toBe(false));
  expect(screen.getByRole('switch', { name: 'Push alerts' })).not.toBeChecked();
});

it('keeps the push switch on when the change fails', async () => {
  const { api } = await openSettings();
  api.failRoute('PATCH /me');

  await pressByRole('switch', 'Push alerts');

  await screen.findByText("Couldn't change push alerts");
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it('confirms a test alert', async () => {
  await openSettings();

  await pressButton('Send a test alert');

  expect(await screen.findByText('Test alert sent')).toBeOnTheScreen();
});

it('explains a test alert that the provider refused', async () => {
  const { api } = await openSettings();
  api.failRoute('POST /push-test', 502, 'push_failed');

  await pressButton('Send a test alert');

  expect(await screen.findByText(/^The push service didn't accept it/)).toBeOnTheScreen();
});

it('warns on return to the app when notifications were denied', async () => {
  const { services } = await openSettings();
  services.notifications.permission.status = 'denied';

  await returnToForeground();

  expect(await screen.findByText(NOTIFICATIONS_WARNING)).toBeOnTheScreen();
});

it('links a permission to the system settings', async () => {
  const { services } = await openSettings();

  await pressButton('Notifications');

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const app = await openSettings();
    await setOnline(false);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await findButton('Sign in');
    return app;
  }

  it('wipes the cache at once', async () => {
    await signOutOffline();

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^reply:/));
  });

  it('revokes the session when the connection returns', async () => {
    const { api } = await signOutOffline();

    await setOnline(true);

    await waitFor(() => expect(api.state.userByToken.size).toBe(0));
  });
});

describe('device registration', () => {
  it('removes the warning once a retry of the upload succeeds', async () => {
    const app = await createRecipientApp();
    app.api.failRoute('PUT /push-token');
    await app.launch();
    await pressButton('Phone not registered');
    await screen.findByText(REGISTRATION_WARNING);

    app.api.restoreRoute('PUT /push-token');

    await waitFor(() => expect(screen.queryByText(REGISTRATION_WARNING)).not.toBeOnTheScreen());
    expect(app.user.device).toEqual(TEST_DEVICE);
  });

  it('retries a failed token request', async () => {
    const app = await createRecipientApp();
    app.services.notifications.getDeviceToken.mockRejectedValueOnce(
      new Error('SERVICE_NOT_AVAILABLE'),
    );

    await app.launch();

    await waitFor(() => expect(app.user.device).toEqual(TEST_DEVICE));
  });

  it('uploads a changed token', async () => {
    const { services, user } = await openSettings();

    await services.notifications.changeToken({ ...TEST_DEVICE, token: 'def456' });

    await waitFor(() => expect(user.device?.token).toBe('def456'));
  });

  it('restores a token that the server dropped on return to the app', async () => {
    const { user } = await openSettings();
    delete user.device;

    await returnToForeground();

    await waitFor(() => expect(user.device).toEqual(TEST_DEVICE));
  });
});
