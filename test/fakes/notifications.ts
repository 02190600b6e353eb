import { createFakePermissionService } from './permission';

export function createFakeNotifications() {
  return { ...createFakePermissionService(), clearNotifications: jest.fn(async () => {}) };
}
