import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../dev/fake-api/builders';
import { buildCity } from '../../../../dev/fake-api/destinationBuilders';
import { fillField, launchApp, openMenuItem, pressButton, pressByRole } from '../../../../test/app';
import { setOnline } from '../../../../test/device';
import { FAKE_MAP_PRESS_POINT } from '../../../../test/fakes/MapSurface';
import type { Profile } from '../../../api/generated/types.gen';
import { RADIUS_STOPS_KM } from '../radius';

function launchWithNotifications(profiles: Profile[] = []) {
  return launchApp({ profiles, notificationPermission: 'granted' });
}

async function openEditor(profile?: Profile) {
  const app = await launchWithNotifications(profile && [profile]);
  await openMenuItem('Alert Profiles');
  await pressButton(profile ? /^Edit/ : 'New profile');
  await screen.findByLabelText('Name');
  return app;
}

async function saveAndReturnToList() {
  await pressButton('Save');
  await screen.findByText('1 of 20');
}

it('creates a point profile from a tap on the map', async () => {
  const { user } = await openEditor();

  await fillField('Name', ' Port office ');
  await pressByRole('tab', 'Point on map');
  fireEvent.press(await screen.findByLabelText('Map'));
  fireEvent(await screen.findByLabelText('Radius'), 'valueChange', RADIUS_STOPS_KM.indexOf(25));
  await pressByRole('radio', 'Level 4, High');
  await saveAndReturnToList();

  expect(user.profiles).toMatchObject([
    {
      name: 'Port office',
      areaType: 'point_radius',
      ...FAKE_MAP_PRESS_POINT,
      radiusKm: 25,
      minThreat: 4,
    },
  ]);
});

it('takes the point from a chosen city', async () => {
  const { name, lat, lon } = buildCity();
  const { user } = await openEditor(buildProfile());

  await pressByRole('tab', 'Point on map');
  await pressButton('Choose a city');
  await pressButton(new RegExp(`^${name}`));
  await saveAndReturnToList();

  expect(user.profiles).toMatchObject([{ areaType: 'point_radius', lat, lon }]);
});

it('saves the profile that Country Detail prefills', async () => {
  const { user } = await launchWithNotifications();
  await openMenuItem('Destinations');
  await pressButton(/^Kenya/);

  await pressButton('Create alert profile here');
  await saveAndReturnToList();

  expect(user.profiles).toMatchObject([{ name: 'Kenya', areaType: 'country', countryCode: 'KE' }]);
});

it('asks for location after a current-location profile is saved', async () => {
  await openEditor();
  await fillField('Name', 'Around me');

  await pressButton('Save');

  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();
});

it.each([
  ['Country', 'Choose a country'],
  ['Point on map', 'Tap a point on the map'],
])('shows the errors of an empty "%s" form', async (areaLabel, expectedError) => {
  await openEditor();
  await pressByRole('tab', areaLabel);

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByText('Give this profile a name')).toBeOnTheScreen();
});

it('saves after a change from an area type that had an error', async () => {
  const { user } = await openEditor(buildProfile());
  await pressByRole('switch', 'Enabled');
  await pressByRole('tab', 'Point on map');
  await pressButton('Save');
  await screen.findByText('Tap a point on the map');

  await pressByRole('tab', 'Country');
  await saveAndReturnToList();

  expect(user.profiles).toMatchObject([{ countryCode: 'KE', enabled: false }]);
});

it('shows how many alerts the profile would have sent', async () => {
  await openEditor(buildProfile());

  expect(await screen.findByText('Would have sent 4 alerts in the last 30 days')).toBeOnTheScreen();
});

it('keeps the values and explains when the server refuses at the limit', async () => {
  const { api } = await openEditor();
  api.failRoute('POST /profiles', 409, 'profile_limit_reached');
  await fillField('Name', 'Around me');

  await pressButton('Save');

  expect(await screen.findByText(/reached the profile limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Around me');
});

it('blocks saving offline with a message', async () => {
  await openEditor(buildProfile());

  await setOnline(false);

  expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before discarding changes', async () => {
  await openEditor(buildProfile());
  await fillField('Name', 'Safari');

  await pressButton('Close form');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('deletes the edited profile and returns to the list', async () => {
  const { user } = await openEditor(buildProfile());

  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(await screen.findByText('No alert profiles yet')).toBeOnTheScreen();
  expect(user.profiles).toEqual([]);
});
