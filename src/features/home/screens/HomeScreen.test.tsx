import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildAlert, buildIncident } from '../../../../dev/fake-api/builders';
import { waitUntilConnected } from '../../../../test/alerts';
import {
  createTestApp,
  findButton,
  launchApp,
  pressButton,
  type AppSetup,
} from '../../../../test/app';
import { returnToForeground, setOnline } from '../../../../test/device';

const findRiskCard = () => findButton(/^Country risk: Kenya/);

function createAppWithLocation(setup?: AppSetup) {
  return createTestApp({ locationPermission: 'granted', ...setup });
}

describe('local risk', () => {
  it('shows the country once the user allows location', async () => {
    await launchApp();

    await pressButton('Use my location');

    expect(await screen.findByText('Nairobi, Kenya')).toBeOnTheScreen();
  });

  it('removes the location when the permission is withdrawn in the settings', async () => {
    const app = await createAppWithLocation();
    await app.launch();
    await findRiskCard();

    app.services.location.permission.status = 'denied';
    await returnToForeground();

    await findButton('Allow location');
    await waitFor(() => expect(app.user.location).toBeUndefined());
  });

  it('shows "Location unavailable" when the position request never settles', async () => {
    const app = await createAppWithLocation();
    app.services.location.getPosition.mockReturnValue(new Promise(() => {}));

    await app.launch();

    await screen.findByText('Locating…');
    expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
  });

  it('retries an unavailable position', async () => {
    const app = await createAppWithLocation();
    app.services.location.getPosition.mockRejectedValueOnce(new Error('No fix'));
    await app.launch();
    await screen.findByText('Location unavailable');

    await pressButton('Try again');

    expect(await findRiskCard()).toBeOnTheScreen();
  });

  it('warns that the country is the last known one when the position is lost', async () => {
    const app = await createAppWithLocation();
    await app.launch();
    await findRiskCard();

    app.services.location.getPosition.mockRejectedValue(new Error('No fix'));
    await returnToForeground();

    expect(await screen.findByText(/^Location unavailable Last found/)).toBeOnTheScreen();
  });

  it('uploads the location after a reconnect', async () => {
    await launchApp();
    await findButton('Use my location');
    await setOnline(false);
    await pressButton('Use my location');
    await screen.findByText('Waiting for a connection');

    await setOnline(true);

    expect(await findRiskCard()).toBeOnTheScreen();
  });

  it('keeps the upload interval across a restart', async () => {
    const app = await createAppWithLocation();
    await app.launch();
    await screen.findByText('Nothing reported nearby');

    await app.launch();

    await waitFor(() => expect(app.api.listRequests('GET /incidents/nearby')).toHaveLength(2));
    expect(app.api.listRequests('PUT /location')).toHaveLength(1);
  });
});

describe('Near you', () => {
  it('marks an incident with an unread alert', async () => {
    const incident = buildIncident({ title: 'Road closed' });
    const app = await createAppWithLocation({
      incidents: [incident],
      alerts: [buildAlert(incident)],
    });

    await app.launch();

    expect(await findButton(/^Unread. Road closed/)).toBeOnTheScreen();
  });

  it('hides distances offline', async () => {
    const app = await createAppWithLocation();
    app.api.overrideRoute('GET /incidents/nearby', (_request, response) => {
      response.json({ items: [buildIncident({ distanceKm: 2 })] });
    });
    await app.launch();
    await screen.findByText('2 km away');

    await setOnline(false);

    expect(screen.queryByText('2 km away')).not.toBeOnTheScreen();
  });

  it('shows incidents beyond the fifth on request', async () => {
    const incidents = Array.from({ length: 7 }, () => buildIncident({ title: 'Road closed' }));
    const app = await createAppWithLocation({ incidents });
    await app.launch();

    await pressButton('Show 2 more');

    expect(screen.getAllByText('Road closed')).toHaveLength(7);
  });

  it('retries after an error', async () => {
    const app = await launchApp();
    await waitUntilConnected(app);
    app.api.failRoute('GET /incidents/nearby');
    await pressButton('Use my location');
    await screen.findByText("Couldn't load nearby incidents");

    app.api.restoreRoute('GET /incidents/nearby');
    await pressButton('Retry');

    expect(await screen.findByText('Nothing reported nearby')).toBeOnTheScreen();
  });
});

describe('quick actions', () => {
  it('counts unread alerts', async () => {
    await launchApp({ alerts: [buildAlert(buildIncident()), buildAlert(buildIncident())] });

    expect(await findButton('2 unread. Alerts')).toBeOnTheScreen();
  });

  it('dials the assistance number without its spaces', async () => {
    const { services } = await launchApp();

    await pressButton('Assistance');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+442079460000');
  });

  it('dials from the side panel', async () => {
    const { services } = await launchApp();
    await pressButton('Open menu');

    await pressButton('Call assistance');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+442079460000');
  });

  it('shows the assistance number if dialling fails', async () => {
    const { services } = await launchApp();
    services.links.openUrl.mockRejectedValue(new Error('No dialler'));

    await pressButton('Assistance');

    expect(await screen.findByText('Dial +44 20 7946 0000 from any phone.')).toBeOnTheScreen();
  });

  it('shows "Contact your administrator" without an assistance number', async () => {
    await launchApp({ account: buildAccount({ organisation: { assistancePhone: null } }) });

    expect(await screen.findByText('Contact your administrator')).toBeOnTheScreen();
  });

  it("opens the organisation's tracking platform", async () => {
    const { services } = await launchApp();

    await pressButton(/^Device tracking/);

    expect(services.links.openUrl).toHaveBeenCalledWith('https://tracking.example.com/');
  });

  it('renders no button for a missing entitlement', async () => {
    const entitlements = { assistance: false, deviceLocate: false };

    await launchApp({ account: buildAccount({ entitlements }) });

    await findButton(/^Destinations/);
    expect(screen.queryByText(/Assistance|Device tracking/)).not.toBeOnTheScreen();
  });
});
