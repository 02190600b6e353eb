import type { NotificationService } from '../../../src/services/notifications';
import { createPermissionService } from './simulatedDevice';

export const notifications: NotificationService = {
  ...createPermissionService('notificationPermission'),
  async clearNotifications() {},
};
