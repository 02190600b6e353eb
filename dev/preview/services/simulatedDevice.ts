import type { Permission, PermissionService } from '../../../src/services/permission';

/** The phone's state, which preview.html and the end-to-end tests set in localStorage. */
interface SimulatedDevice {
  /** "lat,lon", or "none" for a phone with no fix. */
  position: string;
  locationPermission: Permission['status'];
  notificationPermission: Permission['status'];
}

const DEFAULT_DEVICE: SimulatedDevice = {
  position: '-1.2864,36.8172',
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
};

export function readDeviceSetting<Key extends keyof SimulatedDevice>(
  key: Key,
): SimulatedDevice[Key] {
  return (
    (localStorage.getItem(`device.${key}`) as SimulatedDevice[Key] | null) ?? DEFAULT_DEVICE[key]
  );
}

/** A request is granted unless the permission was set to denied. */
export function createPermissionService(
  key: 'locationPermission' | 'notificationPermission',
): PermissionService {
  async function getPermission() {
    const status = readDeviceSetting(key);
    return { status, canAskAgain: status !== 'denied' };
  }

  return {
    getPermission,
    requestPermission() {
      if (readDeviceSetting(key) === 'undetermined')
        localStorage.setItem(`device.${key}`, 'granted');
      return getPermission();
    },
  };
}
