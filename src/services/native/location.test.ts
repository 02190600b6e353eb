import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({
    status: 'granted',
    canAskAgain: true,
  })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: -1.28, longitude: 36.81 } })),
}));

beforeEach(() => jest.clearAllMocks());

it('reads the permission without a prompt', async () => {
  expect(await location.getPermission()).toEqual({ status: 'denied', canAskAgain: false });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("returns the user's answer to the foreground prompt", async () => {
  expect(await location.requestPermission()).toEqual({ status: 'granted', canAskAgain: true });
});

it('returns the position as lat and lon', async () => {
  expect(await location.getPosition()).toEqual({ lat: -1.28, lon: 36.81 });
});

it("asks for balanced accuracy without Android's settings dialog", async () => {
  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});
