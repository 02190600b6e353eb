import { act } from '@testing-library/react-native';
import type { DeviceRegistration } from '../../src/api/generated/types.gen';
import type { PushMessage, PushPresentation } from '../../src/services/notifications';
import { createFakePermissionService } from './permission';

export const TEST_DEVICE: DeviceRegistration = { token: 'abc123', platform: 'ios' };

function createEventSource<Event, Result = void>() {
  let currentListener: ((event: Event) => Result) | undefined;
  return {
    hasListener: () => currentListener !== undefined,
    emitEvent: async (event: Event) => await act(async () => currentListener?.(event)),
    setListener(listener: (event: Event) => Result) {
      currentListener = listener;
      return () => {
        currentListener = undefined;
      };
    },
  };
}

/** A test acts as the system with `changeToken`, `deliverPush` and `tapPush`. */
export function createFakeNotifications() {
  const tokens = createEventSource<DeviceRegistration>();
  const deliveries = createEventSource<PushMessage, PushPresentation>();
  const taps = createEventSource<PushMessage>();
  let pendingTap: PushMessage | undefined;

  return {
    ...createFakePermissionService(),
    getDeviceToken: jest.fn(async () => TEST_DEVICE),
    addTokenListener: tokens.setListener,
    setDeliveryHandler: deliveries.setListener,
    addTapListener(listener: (message: PushMessage) => void) {
      if (pendingTap) listener(pendingTap);
      pendingTap = undefined;
      return taps.setListener(listener);
    },
    setBadgeCount: jest.fn(async (_count: number) => {}),
    clearNotifications: jest.fn(async () => {}),

    changeToken: tokens.emitEvent,
    deliverPush: deliveries.emitEvent,
    async tapPush(message: PushMessage) {
      if (taps.hasListener()) await taps.emitEvent(message);
      else pendingTap = message;
    },
  };
}
