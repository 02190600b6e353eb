import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredLocation } from '../../api/generated/types.gen';
import { vStoredLocation } from '../../api/generated/valibot.gen';
import { persistSlice } from '../../store/persistSlice';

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
