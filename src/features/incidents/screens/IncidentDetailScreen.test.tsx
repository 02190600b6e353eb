import { screen, waitFor } from '@testing-library/react-native';
import { createRecipientApp, storeTestAlert, waitUntilConnected } from '../../../../test/alerts';
import { openMenuItem, pressButton } from '../../../../test/app';
import { setOnline } from '../../../../test/device';
import type { Incident } from '../../../api/generated/types.gen';

async function openIncident(overrides?: Partial<Incident>) {
  const app = await createRecipientApp();
  const { incident } = storeTestAlert(app, overrides);
  await app.launch();
  await waitUntilConnected(app);
  await openMenuItem('Alerts');
  await pressButton(/^Unread\. /);
  await screen.findByText(/Matched your profile/);
  return { app, incident };
}

it('names the distance and the matched profile', async () => {
  await openIncident({ distanceKm: 2.3 });

  expect(screen.getByText('2 km from you · Matched your profile “Kenya”')).toBeOnTheScreen();
});

it('dials the assistance centre', async () => {
  const { app } = await openIncident();

  await pressButton('Call assistance');

  expect(app.services.links.openUrl).toHaveBeenCalledWith('tel:+442079460000');
});

it('shows a withdrawn incident with no current advice', async () => {
  await openIncident({ status: 'closed', closureReason: 'retracted' });

  expect(screen.getByText('This report was withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Advice' })).not.toBeOnTheScreen();
});

it('leaves an update unread while another screen covers the incident', async () => {
  const { app, incident } = await openIncident();
  await pressButton('Show on map');

  app.api.emitAlert(storeTestAlert(app, { ...incident, revision: 2, facts: 'Crowds grew.' }).event);

  await screen.findByText('Crowds grew.', { includeHiddenElements: true });
  await waitFor(() => expect(app.services.notifications.setBadgeCount).toHaveBeenLastCalledWith(1));
});

it("shows the alert's copy of an unopened incident after an offline restart", async () => {
  const app = await createRecipientApp();
  const { incident } = storeTestAlert(app);
  await app.launch();
  await waitUntilConnected(app);
  await setOnline(false);
  await app.launch();
  await openMenuItem('Alerts');

  await pressButton(/^Unread\. /);

  expect(await screen.findByText(incident.advice)).toBeOnTheScreen();
});

it("shows a tapped push's own text offline", async () => {
  const app = await createRecipientApp();
  await app.launch();
  await waitUntilConnected(app);
  await setOnline(false);
  const { push } = storeTestAlert(app);

  await app.services.notifications.tapPush(push);

  expect(await screen.findByRole('heading', { name: push.title })).toBeOnTheScreen();
  expect(screen.getByText(push.body)).toBeOnTheScreen();
});

it('replaces cached advice with the text of a newer push offline', async () => {
  const { app, incident } = await openIncident({ advice: 'Stay indoors.' });
  await setOnline(false);
  const { push } = storeTestAlert(app, { ...incident, revision: 2, advice: 'Leave the area.' });

  await app.services.notifications.tapPush(push);

  expect(await screen.findByText('Leave the area.')).toBeOnTheScreen();
  expect(screen.queryByText('Stay indoors.')).not.toBeOnTheScreen();
});

it('shows no threat level for a closure that is known only from its push', async () => {
  const { app, incident } = await openIncident();
  await setOnline(false);
  const { push } = storeTestAlert(app, { ...incident, revision: 2, status: 'closed' });

  await app.services.notifications.tapPush({ ...push, title: 'Closed: Protest' });

  await screen.findByRole('heading', { name: 'Closed: Protest' });
  expect(screen.queryByRole('img', { name: 'Level 4, High' })).not.toBeOnTheScreen();
});
