import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {AxiosAdapter} from 'axios';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AppearanceProvider} from './src/components/shell/AppearanceProvider';
import {DialogHost} from './src/components/shell/DialogHost';
import {ErrorBoundary} from './src/components/shell/ErrorBoundary';
import {ToastHost} from './src/components/shell/ToastHost';
import {DeviceContext} from './src/context/device';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createAppStore} from './src/store/createAppStore';
import {subscribeToDeviceState} from './src/store/deviceState';
import {startPersistence} from './src/store/persistence';
import type {Device} from './src/types/device';

interface AppProps {
  device: Device;
  /** Defaults to axios's own transport. */
  httpAdapter?: AxiosAdapter;
}

export default function App({device, httpAdapter}: AppProps): ReactNode {
  const [{store, persistor}] = useState(() =>
    createAppStore(device, httpAdapter),
  );
  useEffect(() => startPersistence(persistor), [persistor]);
  useEffect(
    () => subscribeToDeviceState(store.dispatch, device),
    [store, device],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <AppearanceProvider>
              <ErrorBoundary>
                <ToastHost>
                  <DialogHost>
                    <BottomSheetModalProvider>
                      <RootNavigator />
                    </BottomSheetModalProvider>
                  </DialogHost>
                </ToastHost>
              </ErrorBoundary>
            </AppearanceProvider>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
