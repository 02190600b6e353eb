import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '../../services/permission';
import { sessionEnded } from '../../store/session';

export type RegistrationStatus = 'pending' | 'registered' | 'failed';

interface PushState {
  /** Undefined until the system has answered. */
  permission?: Permission;
  registrationStatus: RegistrationStatus;
  /** False for a session that was restored at launch. */
  hasShownSignIn: boolean;
}

const initialState: PushState = { registrationStatus: 'pending', hasShownSignIn: false };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<Permission>) {
      state.permission = payload;
    },
    registrationChanged(state, { payload }: PayloadAction<RegistrationStatus>) {
      state.registrationStatus = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, () => ({ ...initialState, hasShownSignIn: true })),
  selectors: {
    selectPermission: (state) => state.permission,
    selectRegistrationStatus: (state) => state.registrationStatus,
    selectHasShownSignIn: (state) => state.hasShownSignIn,
  },
});

export const { permissionChanged, registrationChanged } = pushSlice.actions;
export const { selectPermission, selectRegistrationStatus, selectHasShownSignIn } =
  pushSlice.selectors;
