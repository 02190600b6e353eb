import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import * as v from 'valibot';
import { api } from '../api/api';
import { vHealth } from '../api/generated/valibot.gen';
import { connectionChanged, selectIsOnline, timeZoneChanged } from './device';
import type { AppThunk } from './types';

/** Feeds the connection, foreground state and time zone into the store. Returns the unsubscribe function. */
export function watchDevice(): AppThunk<() => void> {
  return (dispatch, getState, { apiClient, services }) => {
    const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

    configureNetInfo({
      reachabilityUrl: `${apiClient.apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => v.is(vHealth, await response.json()),
      useNativeReachability: false,
    });
    const removeNetInfoListener = addNetInfoListener(({ isInternetReachable }) => {
      // The value is null while a probe runs.
      if (typeof isInternetReachable !== 'boolean') return;
      if (isInternetReachable === selectIsOnline(getState())) return;
      dispatch(connectionChanged(isInternetReachable));
      dispatch(isInternetReachable ? onOnline() : onOffline());
    });

    dispatch(timeZoneChanged(services.getTimeZone()));
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(timeZoneChanged(services.getTimeZone()));
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });

    return () => {
      removeNetInfoListener();
      appStateSubscription.remove();
    };
  };
}
