import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, timeZone: 'UTC' },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    timeZoneChanged(state, { payload: timeZone }: PayloadAction<string>) {
      state.timeZone = timeZone;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectTimeZone: (state) => state.timeZone,
  },
});

export const { connectionChanged, timeZoneChanged } = deviceSlice.actions;
export const { selectIsOnline, selectTimeZone } = deviceSlice.selectors;
