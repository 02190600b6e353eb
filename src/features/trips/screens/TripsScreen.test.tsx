import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../dev/fake-api/builders';
import { buildCity, buildCountry } from '../../../../dev/fake-api/destinationBuilders';
import type { FakeUser } from '../../../../dev/fake-api/state';
import {
  buildSegment,
  buildTrip,
  buildTripTo,
  KIGALI,
  NAIROBI,
} from '../../../../dev/fake-api/tripBuilders';
import { launchApp, openMenuItem, pressButton, pressByRole } from '../../../../test/app';
import { setOnline } from '../../../../test/device';

const pastTrip = buildTripTo([NAIROBI], {
  title: 'Site audit',
  activeUntil: '2020-03-18T21:00:00.000Z',
});

async function openTrips(user: Partial<FakeUser> = {}) {
  const app = await launchApp({
    countries: [buildCountry(), buildCountry({ code: 'RW', name: 'Rwanda' })],
    cities: [buildCity(NAIROBI), buildCity(KIGALI)],
    trips: [buildTripTo([NAIROBI, KIGALI])],
    ...user,
  });
  await openMenuItem('Trips');
  return app;
}

async function pressAlertMe() {
  await screen.findByRole('button', { name: 'Alert me', busy: false });
  await pressButton('Alert me');
}

it('lists an ended trip under Past only', async () => {
  await openTrips({ trips: [pastTrip] });
  await screen.findByText('No trips planned');

  await pressByRole('tab', 'Past');

  expect(await screen.findByRole('heading', { name: 'Site audit' })).toBeOnTheScreen();
});

it('opens the destination of a tapped segment', async () => {
  await openTrips();

  await pressButton(/London to Kigali/);

  expect(await screen.findByRole('heading', { name: 'Kigali' })).toBeOnTheScreen();
});

it('does not make a segment with no city tappable', async () => {
  await openTrips({ trips: [buildTrip({ segments: [buildSegment({ toText: 'Plant' })] })] });

  await screen.findByText('London to Plant');

  expect(screen.queryByRole('button', { name: /London to Plant/ })).not.toBeOnTheScreen();
});

describe('Alert me', () => {
  it('creates a profile for each country after one confirmation', async () => {
    const { user } = await openTrips();

    await pressAlertMe();
    await pressButton('Turn on alerts');

    await screen.findByText('Alerts set');
    expect(user.profiles).toMatchObject([
      { name: 'Trip: Kenya', areaType: 'country', countryCode: 'KE', minThreat: 3 },
      { name: 'Trip: Rwanda', areaType: 'country', countryCode: 'RW', minThreat: 3 },
    ]);
  });

  it('explains the limit when no profile fits', async () => {
    await openTrips({
      profiles: Array.from({ length: 20 }, () => buildProfile({ countryCode: 'KE' })),
    });

    await pressAlertMe();

    expect(await screen.findByText(/leaves no room for Rwanda/)).toBeOnTheScreen();
  });

  it('reports a failed request', async () => {
    const { api } = await openTrips();
    api.failRoute('POST /profiles');

    await pressAlertMe();
    await pressButton('Turn on alerts');

    expect(await screen.findByText("Couldn't change your alerts")).toBeOnTheScreen();
  });
});

it('removes the profiles of a past trip after confirmation', async () => {
  const { user } = await openTrips({
    trips: [pastTrip],
    profiles: [buildProfile({ name: 'Trip: Kenya' })],
  });
  await pressByRole('tab', 'Past');

  await pressButton('Remove trip alerts');
  await pressButton('Remove');

  await screen.findByText('Trip alerts removed');
  expect(user.profiles).toEqual([]);
});

describe('Save for offline', () => {
  it('makes a city of the trip readable offline after a restart', async () => {
    const app = await openTrips();
    await pressButton('Save for offline');
    await screen.findByText('Trip saved for offline');

    await setOnline(false);
    await app.launch();
    await openMenuItem('Trips');
    await pressButton(/London to Kigali/);

    expect(await screen.findByRole('heading', { name: 'Kigali' })).toBeOnTheScreen();
  });

  it('says how many pages were saved when one fails', async () => {
    const { api } = await openTrips();
    api.failRoute('GET /countries/RW');

    await pressButton('Save for offline');

    expect(await screen.findByText('Saved 1 of 4 pages')).toBeOnTheScreen();
  });
});
