import type { PermissionService } from './permission';

export interface NotificationService extends PermissionService {
  /** Removes delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
}
