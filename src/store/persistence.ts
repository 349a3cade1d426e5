import {AppState} from 'react-native';
import type {Persistor} from 'redux-persist';
import type {Unsubscribe} from '../types/device';

/** Persists the store for as long as the app is mounted. */
export function startPersistence(persistor: Persistor): Unsubscribe {
  persistor.persist();
  // redux-persist writes from a timer, and phones stop timers in the background.
  const subscription = AppState.addEventListener('change', () =>
    persistor.flush(),
  );
  return () => {
    subscription.remove();
    persistor.flush();
    // A recreated Android activity has a new store, which this one must not overwrite.
    persistor.pause();
  };
}
