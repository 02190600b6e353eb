import type { LocationService } from '../../../src/services/location';
import { createPermissionService, readDeviceSetting } from './simulatedDevice';

export const location: LocationService = {
  ...createPermissionService('locationPermission'),
  async getPosition() {
    const [lat, lon] = readDeviceSetting('position').split(',').map(Number);
    if (lat === undefined || lon === undefined) throw new Error('The simulated phone has no fix');
    return { lat, lon };
  },
};
