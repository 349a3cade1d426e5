import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '../../App';
import {browserDevice} from './device/browserDevice';
import {Panel} from './Panel';
import {usePhoneState} from './phoneState';
import './preview.css';

// Off by default in browsers, where inactive tabs would stay focusable.
enableScreens();

function Phone(): ReactNode {
  // Re-renders when a switch changes, so that the app reads the language again.
  usePhoneState();
  return <App device={browserDevice} />;
}

createRoot(document.getElementById('phone') as HTMLElement).render(<Phone />);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
