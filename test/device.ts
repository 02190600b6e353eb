import {
  addEventListener as addNetInfoListener,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const netInfoListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** While `isInternetReachable` is false, the test API drops every request. */
export const network = { isInternetReachable: true };

beforeEach(() => {
  network.isInternetReachable = true;
  AppState.currentState = 'active';
  jest.mocked(addNetInfoListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener(network as NetInfoState);
    return () => netInfoListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function setOnline(isOnline: boolean): Promise<void> {
  network.isInternetReachable = isOnline;
  await act(async () => netInfoListeners.forEach((listener) => listener(network as NetInfoState)));
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
