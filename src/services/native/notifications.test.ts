import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'abc123' })),
  addPushTokenListener: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const message = { title: 'High: Protest', body: 'Avoid the centre.', data: { revision: 2 } };
const notification = { request: { content: message } } as unknown as Notifications.Notification;
const response = { notification, actionIdentifier: 'default' };

function deliverNotification() {
  return library.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(notification);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('creates the Android channels that the server names', async () => {
  await notifications.getDeviceToken();

  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(['alerts-high', 'alerts-medium', 'alerts-low']);
});

it('creates the Android channels before it requests permission', async () => {
  await notifications.requestPermission();

  const [, , lastChannelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(lastChannelOrder).toBeLessThan(requestOrder);
});

it.each(['ios', 'android'] as const)('returns the native %s token', async (platform) => {
  library.getDevicePushTokenAsync.mockResolvedValueOnce({ type: platform, data: 'abc123' });

  expect(await notifications.getDeviceToken()).toEqual({ token: 'abc123', platform });
});

it('adds no token listener in Expo Go on Android', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  notifications.addTokenListener(jest.fn());

  expect(library.addPushTokenListener).not.toHaveBeenCalled();
});

it.each([
  ['banner', { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }],
  ['list', { shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false }],
  ['none', { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: false }],
] as const)('presents a foreground push as %s', async (presentation, expectedBehaviour) => {
  notifications.setDeliveryHandler(() => presentation);

  expect(await deliverNotification()).toMatchObject(expectedBehaviour);
});

it('presents a banner after the handler is removed', async () => {
  const removeHandler = notifications.setDeliveryHandler(() => 'none');

  removeHandler();

  expect(await deliverNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[message]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.addTapListener(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener.mock.calls).toEqual([[message]]);
});

it('clears the delivered notifications and the badge', async () => {
  await notifications.clearNotifications();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.setBadgeCountAsync).toHaveBeenCalledWith(0);
});
