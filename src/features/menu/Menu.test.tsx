import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../dev/fake-api/builders';
import { launchApp, openMenuItem, pressButton } from '../../../test/app';

it('opens the chosen screen', async () => {
  await launchApp();

  await openMenuItem('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('closes when the area beside it is tapped', async () => {
  await launchApp();
  await pressButton('Open menu');

  await pressButton('Close menu');

  expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
});

it('lists the Analyst Console for an analyst', async () => {
  await launchApp({ account: buildAccount({ user: { role: 'analyst' } }) });

  await pressButton('Open menu');

  expect(await screen.findByRole('menuitem', { name: 'Analyst Console' })).toBeOnTheScreen();
});

it.each(['Analyst Console', 'Trips'])(
  'omits %s for a traveller with no entitlement',
  async (name) => {
    await launchApp({ account: buildAccount({ entitlements: { tracking: false } }) });

    await pressButton('Open menu');

    await screen.findByRole('menuitem', { name: 'Settings' });
    expect(screen.queryByRole('menuitem', { name })).not.toBeOnTheScreen();
  },
);
