import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../../App';
import {createMemoryBackend} from './memoryBackend';
import {USER} from './records';
import {createScriptedDevice} from './scriptedDevice';

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 4;

/** Moves the fake clock on, then lets chained requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** The dialog renders last, so its button is the last of that name. */
export async function confirmDialog(name) {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Starts the whole app. Pass an earlier result to start it again on the same phone. */
export async function launchApp({
  backend = createMemoryBackend(),
  device = createScriptedDevice(),
  unmount = () => {},
} = {}) {
  unmount();
  const view = render(<App device={device} httpAdapter={backend.adapter} />);
  await advanceTime();

  async function setOnline(isOnline: boolean) {
    act(() => device.setOnline(isOnline));
    await advanceTime();
  }
  return {backend, device, setOnline, unmount: view.unmount};
}

export async function signIn() {
  await fillField('Mobile number', USER.phone);
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');
}

export async function launchSignedIn(
  records = {},
  device = createScriptedDevice(),
) {
  const app = await launchApp({backend: createMemoryBackend(records), device});
  await signIn();
  return app;
}
