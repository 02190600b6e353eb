import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../api/client';
import type { rootReducer } from '../createStore';
import type { DeviceServices } from '../services/DeviceServices';

export interface ThunkDependencies {
  apiClient: ApiClient;
  services: DeviceServices;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;
