import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceRegistration } from '../../api/generated/types.gen';
import type { DeliveryHandler, NotificationService, PushMessage } from '../notifications';

const { MAX, HIGH, DEFAULT } = Notifications.AndroidImportance;

/** The server names one of these ids in each FCM message. */
const ANDROID_CHANNELS = [
  { id: 'alerts-high', name: 'High and extreme threats', importance: MAX },
  { id: 'alerts-medium', name: 'Medium threats', importance: HIGH },
  { id: 'alerts-low', name: 'Low and moderate threats', importance: DEFAULT },
];

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of ANDROID_CHANNELS) {
    await Notifications.setNotificationChannelAsync(id, { ...channel, enableVibrate: true });
  }
}

function buildDeviceRegistration({
  type,
  data,
}: Notifications.DevicePushToken): DeviceRegistration {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

function buildPushMessage({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? '', body: body ?? '', data };
}

function installDeliveryHandler(handler: DeliveryHandler = () => 'banner'): void {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const presentation = handler(buildPushMessage(notification));
      return {
        shouldShowBanner: presentation === 'banner',
        shouldPlaySound: presentation === 'banner',
        shouldShowList: presentation !== 'none',
        shouldSetBadge: false,
      };
    },
  });
}

// With no handler, expo-notifications would discard a push that arrives while Sign-in is open.
installDeliveryHandler();

export const notifications: NotificationService = {
  // Android 13 and later report `denied`, with `canAskAgain`, before the first request.
  getPermission: () => Notifications.getPermissionsAsync(),

  async requestPermission() {
    await createAndroidChannels();
    return Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    // Before Android 13, permission is granted with no request.
    await createAndroidChannels();
    return buildDeviceRegistration(await Notifications.getDevicePushTokenAsync());
  },

  addTokenListener(listener) {
    // addPushTokenListener throws in Expo Go on Android.
    if (Platform.OS === 'android' && isRunningInExpoGo()) return () => {};
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(buildDeviceRegistration(token)),
    );
    return () => subscription.remove();
  },

  setDeliveryHandler(handler) {
    installDeliveryHandler(handler);
    return () => installDeliveryHandler();
  },

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(buildPushMessage(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
