import {AppState} from 'react-native';
import type {Dispatch} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import type {Device, Unsubscribe} from '../types/device';
import {networkChanged} from './runtime';

/** Refreshes mounted queries on reconnecting and on returning to the app. */
export function subscribeToDeviceState(
  dispatch: Dispatch,
  device: Device,
): Unsubscribe {
  return setupListeners(
    dispatch,
    (_dispatch, {onFocus, onFocusLost, onOnline, onOffline}) => {
      let wasOnline = true;
      const unsubscribeNetwork = device.network.subscribe(isOnline => {
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          dispatch(networkChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });
      const appStateSubscription = AppState.addEventListener('change', state =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      return () => {
        unsubscribeNetwork();
        appStateSubscription.remove();
      };
    },
  );
}
