import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { buildProfile } from '../../../../dev/fake-api/builders';
import { launchApp, openMenuItem, pressButton, pressByRole } from '../../../../test/app';
import { setOnline } from '../../../../test/device';
import type { Profile } from '../../../api/generated/types.gen';
import type { Permission } from '../../../services/permission';

jest.mock('expo-haptics');

const AROUND_ME = { name: 'Around me', areaType: 'current_location', radiusKm: 50 } as const;

async function openProfiles(
  profiles: Profile[],
  locationPermission: Permission['status'] = 'denied',
) {
  const app = await launchApp({ profiles, locationPermission });
  await openMenuItem('Alert Profiles');
  await screen.findByText(`${profiles.length} of 20`);
  return app;
}

function requestDeletion() {
  fireEvent(screen.getByRole('button', { name: /^Edit Kenya/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('saves a toggled profile', async () => {
  const { user } = await openProfiles([buildProfile()]);

  await pressByRole('switch', 'Kenya');

  await waitFor(() => expect(user.profiles).toMatchObject([{ enabled: false }]));
});

it('moves the toggle before the server answers', async () => {
  const profile = buildProfile();
  const { api } = await openProfiles([profile]);
  api.holdRoute(`PATCH /profiles/${profile.id}`);

  await pressByRole('switch', 'Kenya');

  expect(await screen.findByRole('switch', { name: 'Kenya', checked: false })).toBeOnTheScreen();
});

it('rolls the toggle back with a message when the server fails', async () => {
  const profile = buildProfile();
  const { api } = await openProfiles([profile]);
  api.failRoute(`PATCH /profiles/${profile.id}`);
  api.failRoute('GET /profiles');

  await pressByRole('switch', 'Kenya');

  expect(await screen.findByText("Couldn't turn off “Kenya”")).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Kenya', checked: true })).toBeOnTheScreen();
});

it('deletes a profile after confirmation', async () => {
  const { user } = await openProfiles([buildProfile()]);

  requestDeletion();
  await pressButton('Delete');

  await waitFor(() => expect(user.profiles).toEqual([]));
});

it('gives haptic feedback on a deletion', async () => {
  await openProfiles([buildProfile()]);
  jest.mocked(notificationAsync).mockClear();

  requestDeletion();
  await pressButton('Delete');

  await screen.findByText('No alert profiles yet');
  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

it('keeps a profile when the deletion is cancelled', async () => {
  await openProfiles([buildProfile()]);

  requestDeletion();
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete “Kenya”?')).not.toBeOnTheScreen());
  expect(screen.getByText('1 of 20')).toBeOnTheScreen();
});

it('restores a profile whose deletion fails', async () => {
  const profile = buildProfile();
  const { api } = await openProfiles([profile]);
  api.failRoute(`DELETE /profiles/${profile.id}`);
  api.failRoute('GET /profiles');

  requestDeletion();
  await pressButton('Delete');

  expect(await screen.findByText("Couldn't delete “Kenya”")).toBeOnTheScreen();
  expect(await screen.findByText('All of Kenya')).toBeOnTheScreen();
});

it('blocks a toggle offline with a message', async () => {
  await openProfiles([buildProfile()]);
  await setOnline(false);

  await pressByRole('switch', 'Kenya');

  expect(await screen.findByText(/^Connection required/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Kenya' })).toBeChecked();
});

it('replaces "New profile" with an explanation at the limit', async () => {
  await openProfiles(Array.from({ length: 20 }, () => buildProfile()));

  expect(screen.getByText(/reached the profile limit/)).toBeOnTheScreen();
  expect(screen.queryByText('New profile')).not.toBeOnTheScreen();
});

it('shows "Location off" only on current-location profiles when location is denied', async () => {
  await openProfiles([buildProfile(AROUND_ME), buildProfile()], 'denied');

  expect(await screen.findAllByText('Location off')).toHaveLength(1);
});

it('opens the system settings from "Turn on" when location is denied', async () => {
  const { services } = await openProfiles([buildProfile(AROUND_ME)], 'denied');

  await pressButton('Turn on location');

  await waitFor(() => expect(services.links.openSystemSettings).toHaveBeenCalled());
});

it('shows the last city and time on a current-location profile, with the arrival hint', async () => {
  await openProfiles([buildProfile(AROUND_ME)], 'granted');

  expect(await screen.findByText(/^Last location: Nairobi, .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Open Farwatch on arrival/)).toBeOnTheScreen();
});
