import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { persistSlice } from '../../store/persistSlice';
import type { AppThunk } from '../../store/types';
import type { AlertRevision } from '../alerts/alertReads';

const MAX_TAP_COUNT = 50;

const stateSchema = v.object({ tapKeys: v.array(v.string()) });
const initialState: v.InferOutput<typeof stateSchema> = { tapKeys: [] };

/** Persisted because Android repeats the launching tap when it restores the app from Recents. */
const handledTapsSlice = createSlice({
  name: 'handledTaps',
  initialState,
  reducers: {
    tapHandled(state, { payload: tapKey }: PayloadAction<string>) {
      state.tapKeys = [...state.tapKeys, tapKey].slice(-MAX_TAP_COUNT);
    },
  },
});

export const handledTapsReducer = persistSlice(handledTapsSlice, stateSchema);

/** Returns false if a tap on this alert revision was recorded before. */
export function recordTap({ id, revision }: AlertRevision): AppThunk<boolean> {
  return (dispatch, getState) => {
    const tapKey = `${id}:${revision}`;
    if (getState().handledTaps.tapKeys.includes(tapKey)) return false;
    dispatch(handledTapsSlice.actions.tapHandled(tapKey));
    return true;
  };
}
