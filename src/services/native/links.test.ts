import { Linking } from 'react-native';
import { links } from './links';

it('dials even if canOpenURL reports false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await links.openUrl('tel:+442079460000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000');
});

it('rejects if no app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(links.openUrl('tel:112')).rejects.toThrow('No activity found');
});

it("opens the app's page in the system settings", async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
