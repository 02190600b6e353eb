import type { DeviceServices } from '../../../src/services/DeviceServices';
import { DateTimePicker } from './DateTimePicker';
import { location } from './location';
import { MapSurface } from './MapSurface';
import { notifications } from './notifications';
import { ssoBrowser } from './ssoBrowser';

export const previewServices: DeviceServices = {
  MapSurface,
  DateTimePicker,
  location,
  notifications,
  ssoBrowser,
  tokenStorage: {
    getItem: async (key) => localStorage.getItem(`keychain.${key}`),
    setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`keychain.${key}`),
  },
  links: {
    async openUrl(url) {
      if (url.startsWith('https:')) window.open(url, '_blank', 'noopener');
      else window.alert(`The phone opens ${url}`);
    },
    openSystemSettings: async () =>
      window.alert('The phone opens its settings. Here, use "Simulated phone".'),
  },
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
