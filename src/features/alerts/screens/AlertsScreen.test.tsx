import { screen, waitFor } from '@testing-library/react-native';
import { createRecipientApp, storeTestAlert, waitUntilConnected } from '../../../../test/alerts';
import { findButton, openMenuItem, pressButton, pressByRole } from '../../../../test/app';
import { returnToForeground, setOnline } from '../../../../test/device';
import * as incidentCardModule from '../../incidents/components/IncidentCard';

const UNREAD_ROW = /^Unread\. Protest/;
const READ_ROW = /^Protest/;

async function readAlert() {
  await pressButton(UNREAD_ROW);
  await pressButton('Go back');
}

it('lists only unread alerts under Unread', async () => {
  const app = await createRecipientApp();
  const { alert } = storeTestAlert(app, { title: 'Airport strike' });
  alert.readAt = alert.createdAt;
  storeTestAlert(app);
  await app.launch();
  await openMenuItem('Alerts');

  await pressByRole('tab', 'Unread (1)');

  expect(await findButton(UNREAD_ROW)).toBeOnTheScreen();
  expect(screen.queryByText('Airport strike')).not.toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const app = await createRecipientApp();
  const { alert: olderAlert } = storeTestAlert(app, { title: 'Airport strike' });
  const { alert: newerAlert } = storeTestAlert(app);
  app.api.overrideRoute('GET /alerts', (request, response) => {
    response.json(
      request.query.cursor === 'page-2'
        ? { items: [olderAlert], nextCursor: null, unreadCount: 2 }
        : { items: [newerAlert], nextCursor: 'page-2', unreadCount: 2 },
    );
  });
  await app.launch();

  await openMenuItem('Alerts');

  expect(await screen.findByText('Airport strike')).toBeOnTheScreen();
});

it('shows the no-profiles message together with earlier alerts', async () => {
  const app = await createRecipientApp({ profiles: [] });
  storeTestAlert(app);
  await app.launch();

  await openMenuItem('Alerts');

  expect(await findButton(UNREAD_ROW)).toBeOnTheScreen();
  expect(await screen.findByText('No alert profiles yet — create one')).toBeOnTheScreen();
});

it('renders only the new row when an alert arrives', async () => {
  const renderCard = jest.spyOn(incidentCardModule, 'IncidentCard');
  const app = await createRecipientApp();
  storeTestAlert(app, { title: 'Flooding' });
  storeTestAlert(app, { title: 'Power cut' });
  await app.launch();
  await openMenuItem('Alerts');
  await screen.findByText('Flooding');
  await waitUntilConnected(app);
  renderCard.mockClear();

  app.api.emitAlert(storeTestAlert(app, { title: 'Airport strike' }).event);

  await screen.findByText('Airport strike');
  const renderedTitles = renderCard.mock.calls.map(([{ incident }]) => incident.title);
  expect(renderedTitles).toEqual(['Airport strike']);
});

it('revalidates the cached list at launch while the socket is refused', async () => {
  const app = await createRecipientApp();
  await app.launch();
  await waitUntilConnected(app);
  app.api.socketServer.use((_socket, next) => next(new Error('internal_error')));
  storeTestAlert(app);

  await app.launch();

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('takes the unread count from 1 to 0 when the alert is opened', async () => {
  const app = await createRecipientApp();
  storeTestAlert(app);
  await app.launch();
  await openMenuItem('Alerts');
  await screen.findByRole('tab', { name: 'Unread (1)' });

  await readAlert();

  expect(await screen.findByRole('tab', { name: 'Unread' })).toBeOnTheScreen();
});

describe('a list reply that predates a read', () => {
  async function receiveOutdatedReply() {
    const app = await createRecipientApp();
    const { alert } = storeTestAlert(app);
    const outdatedAlert = { ...alert };
    await app.launch();
    await openMenuItem('Alerts');
    await readAlert();
    await waitFor(() => expect(alert.readAt).not.toBeNull());

    const items = [storeTestAlert(app, { title: 'Airport strike' }).alert, outdatedAlert];
    app.api.overrideRoute('GET /alerts', (_request, response) => {
      response.json({ items, nextCursor: null, unreadCount: 2 });
    });
    await returnToForeground();
    await screen.findByText('Airport strike');
    return app;
  }

  it('leaves the row read', async () => {
    await receiveOutdatedReply();

    expect(screen.getByRole('button', { name: READ_ROW })).toBeOnTheScreen();
  });

  it('leaves the row read after a restart', async () => {
    const app = await receiveOutdatedReply();

    await app.launch();
    await openMenuItem('Alerts');

    expect(await findButton(READ_ROW)).toBeOnTheScreen();
  });
});

it('sends an offline read with its revision after a restart and reconnection', async () => {
  const app = await createRecipientApp();
  const { alert } = storeTestAlert(app, { revision: 3 });
  await app.launch();
  await openMenuItem('Alerts');
  await findButton(UNREAD_ROW);
  await setOnline(false);
  await readAlert();
  await app.launch();

  await setOnline(true);

  await waitFor(() =>
    expect(app.api.listRequests(`POST /alerts/${alert.id}/read`)).toMatchObject([
      { body: { revision: 3 } },
    ]),
  );
});

it('retries a read that the server failed to store', async () => {
  const app = await createRecipientApp();
  const { alert } = storeTestAlert(app);
  const readRoute = `POST /alerts/${alert.id}/read` as const;
  app.api.failRoute(readRoute);
  await app.launch();
  await openMenuItem('Alerts');
  await readAlert();
  await waitFor(() => expect(app.api.listRequests(readRoute)).not.toHaveLength(0));

  app.api.restoreRoute(readRoute);

  await waitFor(() => expect(alert.readAt).not.toBeNull());
});

it('follows the time zone as it changes while the app runs', async () => {
  const app = await createRecipientApp();
  storeTestAlert(app, { occurredAt: '2027-03-14T00:00:00.000Z' });
  await app.launch();
  await openMenuItem('Alerts');

  for (const [timeZone, expectedTime] of [
    ['Africa/Lagos', '14 Mar 01:00 (GMT+1)'],
    ['Asia/Kathmandu', '14 Mar 05:45 (GMT+5:45)'],
    ['America/St_Johns', '13 Mar 20:30 (GMT-3:30)'],
  ] as const) {
    app.services.getTimeZone.mockReturnValue(timeZone);
    await returnToForeground();
    expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
  }
});
