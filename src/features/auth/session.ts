import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../../api/api';
import type { ApiError } from '../../api/errors';
import { deleteCachedReplies } from '../../api/replyCache';
import {
  selectToken,
  sessionEnded,
  sessionReadFailed,
  sessionRejected,
  sessionStarted,
} from '../../store/session';
import type { AppThunk, StartListening } from '../../store/types';
import { queueRevocation, sendQueuedRevocations } from './revocation';

/** iOS keeps the keychain, but not AsyncStorage, across a reinstall. A token counts only with this key. */
export const SESSION_MARKER_KEY = 'hasSession';

export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.setItem('sessionToken', token);
    await AsyncStorage.setItem(SESSION_MARKER_KEY, 'true');
    dispatch(sessionStarted(token));
  };
}

/** The one teardown: returns to Sign-in and wipes everything that belongs to the user. */
function endSession(reason?: ApiError): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      AsyncStorage.removeItem(SESSION_MARKER_KEY),
      deleteCachedReplies(),
      services.tokenStorage.removeItem('sessionToken'),
      // After a session expires, a notification's tap still leads through Sign-in to its incident.
      reason ? undefined : services.notifications.clearNotifications(),
    ]);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const hasSession = await AsyncStorage.getItem(SESSION_MARKER_KEY);
      if (!hasSession) await services.tokenStorage.removeItem('sessionToken');
      const token = hasSession && (await services.tokenStorage.getItem('sessionToken'));
      if (!token) await deleteCachedReplies();
      dispatch(token ? sessionStarted(token) : sessionEnded());
    } catch {
      dispatch(sessionReadFailed());
    }
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await Promise.all([token && dispatch(queueRevocation(token)), dispatch(endSession())]);
    await dispatch(sendQueuedRevocations());
  };
}

export function addAuthListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionRejected,
    effect: ({ payload: reason }, { dispatch }) => dispatch(endSession(reason)),
  });
}
