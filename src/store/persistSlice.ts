import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import * as v from 'valibot';
import { sessionEnded } from './session';

/** Keeps a slice across restarts until the session ends. Stored state that fails `schema` is dropped. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: v.GenericSchema<State>,
) {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(sessionEnded.match(action) ? undefined : state, action);

  return persistReducer(
    {
      key: slice.name,
      storage: AsyncStorage,
      // By default, a read slower than 5 s is abandoned and the stored state is overwritten.
      timeout: 0,
      migrate: (stored) => Promise.resolve(v.is(schema, stored) ? stored : undefined),
    },
    reducer,
  );
}
