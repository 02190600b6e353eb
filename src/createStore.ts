import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api } from './api/api';
import { cacheIndexReducer } from './api/cacheIndex';
import { addApiListeners } from './api/listeners';
import { alertReadsReducer } from './features/alerts/alertReads';
import { addAuthListeners } from './features/auth/session';
import { positionSlice } from './features/location/position';
import { serverLocationReducer } from './features/location/serverLocation';
import { handledTapsReducer } from './features/notifications/handledTaps';
import { pushSlice } from './features/notifications/pushState';
import { deviceSlice } from './store/device';
import { sessionSlice } from './store/session';
import type { StartListening, ThunkDependencies } from './store/types';

export const rootReducer = combineReducers({
  alertReads: alertReadsReducer,
  api: api.reducer,
  cacheIndex: cacheIndexReducer,
  device: deviceSlice.reducer,
  handledTaps: handledTapsReducer,
  position: positionSlice.reducer,
  push: pushSlice.reducer,
  serverLocation: serverLocationReducer,
  session: sessionSlice.reducer,
});

export function createStore(dependencies: ThunkDependencies) {
  const listeners = createListenerMiddleware();
  const startListening = listeners.startListening as StartListening;
  addApiListeners(startListening);
  addAuthListeners(startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole state, thousands of incidents, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
