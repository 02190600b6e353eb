import type { DeviceRegistration, PushText } from '../api/generated/types.gen';
import type { PermissionService } from './permission';

export interface PushMessage extends PushText {
  data: unknown;
}

/** How the system shows a push that arrives in the foreground. `list` is silent. */
export type PushPresentation = 'banner' | 'list' | 'none';

export type DeliveryHandler = (message: PushMessage) => PushPresentation;

/** The device side of the push gateway. Each subscription returns its unsubscribe function. */
export interface NotificationService extends PermissionService {
  /** Rejects where push is unavailable. On iOS it does not settle while APNs is unreachable. */
  getDeviceToken(): Promise<DeviceRegistration>;
  /** Also fires for each `getDeviceToken` call, so `listener` must not make one. */
  addTokenListener(listener: (device: DeviceRegistration) => void): () => void;
  /** Receives foreground pushes. With no handler, they show as banners. */
  setDeliveryHandler(handler: DeliveryHandler): () => void;
  /** First reports the last tap that had no listener, such as the one that launched the app. */
  addTapListener(listener: (message: PushMessage) => void): () => void;
  /** On Android, a `count` of 0 also removes the delivered notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** Removes delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
}
