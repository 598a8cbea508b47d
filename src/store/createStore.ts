import {
  combineSlices,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { homeOpeningSlice } from './homeOpeningSlice';
import { openedConnectionsSlice } from './openedConnectionsSlice';
import { placesSlice } from './placesSlice';
import { settingsSlice } from './settingsSlice';
import { storageStatusSlice } from './storageStatusSlice';
import { tripEventsSlice } from './tripEventsSlice';

const rootReducer = combineSlices(
  placesSlice,
  tripEventsSlice,
  settingsSlice,
  homeOpeningSlice,
  openedConnectionsSlice,
  storageStatusSlice,
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, undefined, UnknownAction>;
export type AppThunk = ThunkAction<void, AppState, undefined, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(preloadedState: Partial<AppState> = {}, middleware: Middleware[] = []): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both development checks would traverse up to 2,000 events on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(middleware),
  });
}
