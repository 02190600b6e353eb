import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../api/errors';

interface SessionState {
  /** `unreadable` means that the keychain failed, as it does while the phone is locked. */
  status: 'restoring' | 'unreadable' | 'signedOut' | 'signedIn';
  token: string | null;
  /** The server's reason for ending the last session. */
  endReason?: ApiError;
}

const initialState: SessionState = { status: 'restoring', token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: token }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      token,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<ApiError | undefined>): SessionState => ({
      status: 'signedOut',
      token: null,
      endReason: payload,
    }),
    sessionReadFailed: (): SessionState => ({ status: 'unreadable', token: null }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectSessionEndReason: (state) => state.endReason,
  },
});

/** The server refused the current token. */
export const sessionRejected = createAction<ApiError>('session/sessionRejected');

export const { sessionStarted, sessionEnded, sessionReadFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectSessionEndReason } = sessionSlice.selectors;
