import {
  addListener,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Device} from '../../types/device/device';
import type {ApiClient} from '../api/ApiClient';
import type {TokenStore} from '../api/TokenStore';
import {api} from '../api/generatedApi';
import {connectivitySlice} from './connectivitySlice';
import {offlineSlice} from './offlineSlice';
import {phoneSlice} from './phoneSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';

export interface ThunkDependencies {
  apiClient: ApiClient;
  device: Device;
  tokenStore: TokenStore;
  /** Resolves once the account's offline records are loaded and every change is written. */
  persistRecords: () => Promise<void>;
}

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  offlineSlice,
  phoneSlice,
  preferencesSlice,
  sessionSlice,
);

export const createStore = (dependencies: ThunkDependencies) =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks traverse the whole API cache on every action of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

/** Dispatching it registers a side effect, and returns the function that removes it. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();
