import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '../../api/generated/types.gen';
import type { Permission } from '../../services/permission';
import { sessionEnded } from '../../store/session';

interface PositionState {
  /** Undefined until the system has answered. */
  permissionStatus?: Permission['status'];
  position?: Coordinates;
  isLocating: boolean;
  isUnavailable: boolean;
}

const initialPositionState: PositionState = { isLocating: false, isUnavailable: false };

/** What the phone reports. Coordinates are never written to storage. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: initialPositionState,
  reducers: {
    permissionRead: (state, { payload: permissionStatus }: PayloadAction<Permission['status']>) =>
      permissionStatus === state.permissionStatus
        ? state
        : { ...initialPositionState, permissionStatus },
    positionRequested(state) {
      state.isLocating = true;
    },
    positionRequestEnded(state, { payload: position }: PayloadAction<Coordinates | undefined>) {
      // The user may have signed out or withdrawn the permission during the request.
      if (state.permissionStatus !== 'granted') return;
      state.position = position;
      state.isLocating = false;
      state.isUnavailable = position === undefined;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialPositionState),
});

export const { permissionRead, positionRequested, positionRequestEnded } = positionSlice.actions;
