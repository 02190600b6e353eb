import { screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { createRecipientApp, storeTestAlert, waitUntilConnected } from '../../../test/alerts';
import { fillField, findButton, openMenuItem, pressButton, signIn } from '../../../test/app';
import { setAppState, setOnline } from '../../../test/device';
import { Icon } from '../../components/Icon';
import { lightColors, lightLevels } from '../../theme/colors';

jest.mock('expo-haptics');

const TOAST_NAME = /^High: Protest/;

beforeEach(() => jest.mocked(notificationAsync).mockClear());

async function launchConnectedApp() {
  const app = await createRecipientApp();
  await app.launch();
  await waitUntilConnected(app);
  return app;
}

describe('in an open app', () => {
  it('opens the incident from its toast', async () => {
    const app = await launchConnectedApp();
    const { event, incident } = storeTestAlert(app);

    app.api.emitAlert(event);
    await pressButton(TOAST_NAME);

    expect(await screen.findByText(incident.facts)).toBeOnTheScreen();
  });

  it.each([
    ['published', "its level's colour", lightLevels.high.text],
    ['closed', 'no level colour', lightColors.primary],
  ] as const)(
    'gives the toast of a %s incident %s',
    async (status, _description, expectedColor) => {
      const app = await launchConnectedApp();

      app.api.emitAlert(storeTestAlert(app, { status }).event);

      const icon = within(await findButton(TOAST_NAME)).UNSAFE_getByType(Icon);
      expect(icon.props.color).toBe(expectedColor);
    },
  );

  it('announces a revision once when it comes by socket and by push', async () => {
    const app = await launchConnectedApp();
    const { event, push } = storeTestAlert(app);
    app.api.emitAlert(event);
    await pressButton('Dismiss');

    const presentation = await app.services.notifications.deliverPush(push);

    expect(presentation).toBe('list');
    expect(screen.queryByRole('button', { name: TOAST_NAME })).not.toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('announces a later revision of the same incident', async () => {
    const app = await launchConnectedApp();
    const { incident, push } = storeTestAlert(app);
    await app.services.notifications.deliverPush(push);
    const update = storeTestAlert(app, { ...incident, revision: 2, threatLevel: 5 });

    await app.services.notifications.deliverPush(update.push);

    expect(await screen.findByText(/^Extreme: Protest/)).toBeOnTheScreen();
  });

  it("hides another user's push", async () => {
    const app = await launchConnectedApp();
    const { push } = storeTestAlert(app);
    push.data.userId = 'another-user';

    const presentation = await app.services.notifications.deliverPush(push);

    expect(presentation).toBe('none');
    expect(screen.queryByRole('button', { name: TOAST_NAME })).not.toBeOnTheScreen();
  });

  it('shows a test push as a system banner', async () => {
    const app = await launchConnectedApp();
    const data = { userId: app.user.account.user.id, isTest: true };

    const presentation = await app.services.notifications.deliverPush({
      title: 'Test alert',
      body: '',
      data,
    });

    expect(presentation).toBe('banner');
  });

  it('shows an alert published in the background on return', async () => {
    const app = await launchConnectedApp();
    await setAppState('background');
    storeTestAlert(app);

    await setAppState('active');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('reconnects and fetches a missed alert after the server drops the socket', async () => {
    const app = await launchConnectedApp();

    app.api.socketServer.disconnectSockets(true);
    storeTestAlert(app);

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('does not clear the badge from a cached unread count', async () => {
    const app = await launchConnectedApp();
    await setOnline(false);
    await screen.findByText('Offline, alerts paused');
    app.services.notifications.setBadgeCount.mockClear();

    await app.launch();

    await pressButton('Offline, alerts paused');
    await screen.findByText("You're offline");
    expect(app.services.notifications.setBadgeCount).not.toHaveBeenCalled();
  });
});

describe('a tapped push', () => {
  async function launchFromTap() {
    const app = await createRecipientApp();
    const { incident, push } = storeTestAlert(app);
    await app.services.notifications.tapPush(push);
    await app.launch();
    await screen.findByText(incident.facts);
    return { app, incident, push };
  }

  it('opens the incident once, above Home, at cold start', async () => {
    await launchFromTap();

    await pressButton('Go back');

    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
  });

  it('opens Home when the system repeats it at a relaunch', async () => {
    const { app, push } = await launchFromTap();
    await screen.unmountAsync();
    await app.services.notifications.tapPush(push);

    await app.launch();

    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
  });

  it('opens the incident again for revision 2 after a relaunch', async () => {
    const { app, incident } = await launchFromTap();
    await app.launch();
    await screen.findByText('Alerts are on');
    const update = storeTestAlert(app, { ...incident, revision: 2, facts: 'Crowds grew.' });

    await app.services.notifications.tapPush(update.push);

    expect(await screen.findByText('Crowds grew.')).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the incident', async () => {
    const app = await launchConnectedApp();
    await openMenuItem('Map');
    await pressButton('Map legend');
    await screen.findByText('Group of incidents');
    const { incident, push } = storeTestAlert(app);

    await app.services.notifications.tapPush(push);

    await screen.findByText(incident.facts);
    expect(
      screen.queryByText('Group of incidents', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('leads through Sign-in to the incident', async () => {
    const app = await createRecipientApp({ isSignedIn: false });
    const { incident, push } = storeTestAlert(app);
    await app.launch();

    await app.services.notifications.tapPush(push);
    await signIn();

    expect(await screen.findByText(incident.facts)).toBeOnTheScreen();
  });

  it('opens Home when a different user signs in', async () => {
    const app = await createRecipientApp({ isSignedIn: false });
    const { push } = storeTestAlert(app);
    push.data.userId = 'another-user';
    await app.launch();

    await app.services.notifications.tapPush(push);
    await signIn();

    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
  });
});

describe('the permission prompt', () => {
  it('follows a sign-in with profiles', async () => {
    const app = await createRecipientApp({ isSignedIn: false });
    app.services.notifications.permission.status = 'undetermined';
    await app.launch();

    await signIn();
    await pressButton('Allow notifications');

    expect(await screen.findByText('Alerts are on')).toBeOnTheScreen();
  });

  it('follows the first saved profile', async () => {
    const app = await createRecipientApp({ profiles: [] });
    app.services.notifications.permission.status = 'undetermined';
    app.services.location.permission.status = 'granted';
    await app.launch();

    await pressButton('No alert profile');
    await fillField('Name', 'Around me');
    await pressButton('Save');

    expect(await screen.findByText('Get alerts on this phone')).toBeOnTheScreen();
  });

  it('does not appear on an ordinary launch', async () => {
    const app = await createRecipientApp();
    app.services.notifications.permission.status = 'undetermined';

    await app.launch();

    await screen.findByText('Notifications are off');
    expect(screen.queryByText('Get alerts on this phone')).not.toBeOnTheScreen();
    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();
  });
});
