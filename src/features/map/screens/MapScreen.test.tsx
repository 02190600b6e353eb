import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { buildAlert, buildIncident } from '../../../../dev/fake-api/builders';
import { waitUntilConnected } from '../../../../test/alerts';
import {
  createTestApp,
  findButton,
  launchApp,
  openMenuItem,
  pressButton,
  pressByRole,
} from '../../../../test/app';
import { setOnline } from '../../../../test/device';
import type { Incident } from '../../../api/generated/types.gen';
import { MapSurface } from '../../../services/native/MapSurface';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

function buildRecentIncident({
  ageDays = 0,
  ...fields
}: Partial<Incident> & { ageDays?: number } = {}) {
  const occurredAt = new Date(Date.now() - ageDays * 86_400_000).toISOString();
  return buildIncident({ title: 'Protest', occurredAt, ...fields });
}

async function openMap(incidents: Incident[]) {
  await launchApp({ incidents });
  await openMenuItem('Map');
}

it('shows the last 7 days by default', async () => {
  await openMap([buildRecentIncident({ ageDays: 6 }), buildRecentIncident({ ageDays: 8 })]);

  expect(await findButton('1 incident in view')).toBeOnTheScreen();
});

it('adds older incidents when the window changes to 30d', async () => {
  await openMap([buildRecentIncident(), buildRecentIncident({ ageDays: 8 })]);

  await pressByRole('tab', '30d');

  expect(await findButton('2 incidents in view')).toBeOnTheScreen();
});

it.each([
  ['pin', /^Pin: Protest/],
  ['row', /^Protest\. Level 4/],
])('opens Incident Detail from a %s', async (_element, name) => {
  await openMap([buildRecentIncident({ advice: 'Stay indoors.' })]);

  await pressButton(name);

  expect(await screen.findByText('Stay indoors.')).toBeOnTheScreen();
});

it('marks the pin of a closed incident', async () => {
  await openMap([buildRecentIncident({ status: 'closed', closureReason: 'resolved' })]);

  expect(await findButton('Pin: Protest. Level 4, High. Closed')).toBeOnTheScreen();
});

it('separates the pins of a tapped cluster', async () => {
  await openMap([
    buildRecentIncident({ lon: 36.8, threatLevel: 5 }),
    buildRecentIncident({ lon: 36.9 }),
  ]);

  await pressButton('Group of 2 incidents. Highest: Level 5, Extreme');

  expect(await screen.findAllByRole('button', { name: /^Pin/ })).toHaveLength(2);
});

it('lists the incidents of a tapped cluster at a single point', async () => {
  await openMap([buildRecentIncident(), buildRecentIncident(), buildRecentIncident({ lon: 30 })]);

  await pressButton(/^Group of 2 incidents/);

  expect(await findButton('2 incidents at this spot')).toBeExpanded();
});

it('centres "Show on map" on an incident that is older than the window', async () => {
  const oldIncident = buildRecentIncident({ title: 'Typhoon', ageDays: 60, lat: 14.6, lon: 121 });
  await launchApp({
    incidents: [buildRecentIncident(), oldIncident],
    alerts: [buildAlert(oldIncident)],
  });
  await openMenuItem('Alerts');
  await pressButton(/Typhoon/);

  await pressButton('Show on map');

  expect(await findButton('1 incident in view')).toBeOnTheScreen();
  expect(await findButton(/^Typhoon\. Level 4/)).toBeOnTheScreen();
});

it("returns to the user's position with the recentre button", async () => {
  await launchApp({
    incidents: [buildRecentIncident({ lat: 51.5, lon: -0.1 })],
    locationPermission: 'granted',
  });
  await openMenuItem('Map');
  await screen.findByRole('img', { name: 'Your location' });
  await pressButton('Show incidents');
  await findButton('1 incident in view');

  await pressButton('Centre on my location');

  expect(await findButton('No incidents in view')).toBeOnTheScreen();
});

it('shows no user dot or recentre button when location is denied', async () => {
  await launchApp({ incidents: [buildRecentIncident()], locationPermission: 'denied' });

  await openMenuItem('Map');

  await findButton(/^Pin: Protest/);
  expect(screen.queryByLabelText(/^(Your location|Centre on my location)$/)).not.toBeOnTheScreen();
});

it('shows pins and then "Location unavailable" when the position request never settles', async () => {
  const app = await createTestApp({
    incidents: [buildRecentIncident()],
    locationPermission: 'granted',
  });
  app.services.location.getPosition.mockReturnValue(new Promise(() => {}));
  await app.launch();

  await openMenuItem('Map');

  expect(await findButton(/^Pin: Protest/)).toBeOnTheScreen();
  expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
});

it('offers the last 30 days when the window is empty', async () => {
  await openMap([buildRecentIncident({ ageDays: 8 })]);

  await pressButton('Show the last 30 days');

  expect(await findButton(/^Pin: Protest/)).toBeOnTheScreen();
});

it('loads the incidents on Retry after a failure', async () => {
  const app = await launchApp({ incidents: [buildRecentIncident()] });
  // The refetch that follows the socket's connection would make Retry busy.
  await waitUntilConnected(app);
  app.api.failRoute('GET /incidents');
  await openMenuItem('Map');
  await screen.findByText("Couldn't load incidents");
  app.api.restoreRoute('GET /incidents');

  await pressButton('Retry');

  expect(await findButton(/^Pin: Protest/)).toBeOnTheScreen();
});

it('keeps the pins under an offline banner', async () => {
  await openMap([buildRecentIncident()]);
  await findButton(/^Pin: Protest/);

  await setOnline(false);

  expect(await screen.findByText(/^Offline — last updated/)).toBeOnTheScreen();
  expect(await findButton(/^Pin: Protest/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('shows facts, advice and coordinates with no MapView in a build without a map key', async () => {
    const incident = buildRecentIncident({ lat: -1.29, lon: 36.82 });
    const app = await createTestApp({ incidents: [incident] });
    app.services.MapSurface = MapSurface;
    await app.launch();
    await openMenuItem('Map');

    await pressButton(/^Protest\. Level 4/);

    expect(await screen.findByText(incident.facts)).toBeOnTheScreen();
    expect(screen.getByText(incident.advice)).toBeOnTheScreen();
    expect(screen.getByText('-1.29000, 36.82000')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(0);
  });

  it('collapses the sheet on Back', async () => {
    await openMap([buildRecentIncident()]);
    await pressButton('1 incident in view');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findButton('1 incident in view')).toBeCollapsed();
  });
}
