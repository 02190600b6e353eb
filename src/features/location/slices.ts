import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Coordinates, StoredLocation } from '../../api/generated/types.gen';
import { vStoredLocation } from '../../api/generated/valibot.gen';
import type { Permission } from '../../services/permission';
import { persistSlice } from '../../store/persistSlice';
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

const serverLocationSchema = v.object({
  storedLocation: v.optional(vStoredLocation),
  uploadedAtMs: v.optional(v.number()),
  /** True once the server has confirmed a deletion, until the next upload starts. */
  isDeleted: v.boolean(),
});

const initialServerLocation: v.InferOutput<typeof serverLocationSchema> = { isDeleted: false };

/** What the server holds. It survives a restart, and so does the upload interval. */
const serverLocationSlice = createSlice({
  name: 'serverLocation',
  initialState: initialServerLocation,
  reducers: {
    uploadStarted(state) {
      state.isDeleted = false;
    },
    locationUploaded: (
      _state,
      { payload }: PayloadAction<{ storedLocation: StoredLocation; uploadedAtMs: number }>,
    ) => ({ ...payload, isDeleted: false }),
    locationDeleted: () => ({ isDeleted: true }),
  },
});

export const { uploadStarted, locationUploaded, locationDeleted } = serverLocationSlice.actions;
export const serverLocationReducer = persistSlice(serverLocationSlice, serverLocationSchema);
