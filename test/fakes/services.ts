import type { DeviceServices } from '../../src/services/DeviceServices';
import { FakeDateTimePicker } from './DateTimePicker';
import { FakeMapSurface } from './MapSurface';
import { createFakeNotifications } from './notifications';
import { createFakePermissionService } from './permission';
import { createFakeSsoBrowser } from './ssoBrowser';

export function createFakeServices() {
  const keychain = new Map<string, string>();
  return {
    MapSurface: FakeMapSurface,
    DateTimePicker: FakeDateTimePicker,
    tokenStorage: {
      getItem: jest.fn(async (key: string) => keychain.get(key) ?? null),
      async setItem(key: string, value: string) {
        keychain.set(key, value);
      },
      async removeItem(key: string) {
        keychain.delete(key);
      },
    },
    location: {
      ...createFakePermissionService(),
      getPosition: jest.fn(async () => ({ lat: -1.286389, lon: 36.817223 })),
    },
    notifications: createFakeNotifications(),
    ssoBrowser: createFakeSsoBrowser(),
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    getTimeZone: jest.fn(() => 'Africa/Nairobi'),
  } satisfies DeviceServices;
}
