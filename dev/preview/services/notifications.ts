import type { NotificationService } from '../../../src/services/notifications';
import { createPermissionService } from './simulatedDevice';

const TOKEN_KEY = 'device.pushToken';

const ignoreSubscription = () => () => {};

/** Has a token, so that the dev server logs its pushes. None reaches the browser. */
export const notifications: NotificationService = {
  ...createPermissionService('notificationPermission'),
  async getDeviceToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${Date.now()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  addTokenListener: ignoreSubscription,
  setDeliveryHandler: ignoreSubscription,
  addTapListener: ignoreSubscription,
  async setBadgeCount() {},
  async clearNotifications() {},
};
