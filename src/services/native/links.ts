import * as Linking from 'expo-linking';
import type { LinkService } from '../DeviceServices';

export const links: LinkService = {
  // There is no canOpenURL check: it returns false for tel: on phones that can dial.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
