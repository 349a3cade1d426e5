import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosAdapter} from 'axios';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import {sessionEnded} from '../api/actions';
import {api} from '../api/api';
import type {ThunkExtra} from '../api/baseQuery';
import {createHttpClient} from '../api/httpClient';
import type {Device, TokenStorage} from '../types/device';
import {
  isSessionBoundary,
  PERSISTED_SLICES,
  rootReducer,
  type RootState,
} from './rootReducer';
import {sessionRestored} from './runtime';
import {sessionStarted} from './session';

export type StoreDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

function createSessionMiddleware(tokenStorage: TokenStorage): Middleware {
  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isSessionBoundary,
    effect: async (action, {dispatch}) => {
      dispatch(api.util.resetApiState());
      await (sessionStarted.match(action)
        ? tokenStorage.writeToken(action.payload.token)
        : tokenStorage.clearToken());
    },
  });
  return listener.middleware;
}

/** A session needs both its token and its stored state; either alone is wiped. */
async function restoreSession(
  store: Store<RootState>,
  tokenStorage: TokenStorage,
): Promise<void> {
  // An unreadable keychain leads to sign-in instead of a splash that never ends.
  const token = await tokenStorage.readToken().catch(() => null);
  const hasStoredSession = store.getState().session.phone !== null;
  if (hasStoredSession !== (token !== null)) {
    store.dispatch(sessionEnded('signed_out'));
  }
  store.dispatch(sessionRestored(hasStoredSession ? token : null));
}

export function createAppStore(
  device: Device,
  httpAdapter?: AxiosAdapter,
): {store: Store<RootState>; persistor: Persistor} {
  const extraArgument: ThunkExtra = {
    httpClient: createHttpClient(
      device,
      () => store.getState().runtime.token,
      httpAdapter,
    ),
    isOnline: () => store.getState().runtime.isOnline,
  };
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'lutong',
        version: 1,
        storage: device.storage,
        whitelist: PERSISTED_SLICES.map(slice => slice.name),
        // After the default timeout, empty state would overwrite a slow storage.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both would walk every saved list on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(createSessionMiddleware(device.tokenStorage), api.middleware),
  });
  const persistor = persistStore(store, null, () =>
    restoreSession(store, device.tokenStorage),
  );
  return {store, persistor};
}
