import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeDevice} from './src/native/createNativeDevice';

const device = createNativeDevice();

function NativeApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
