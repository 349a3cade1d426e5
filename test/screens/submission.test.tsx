import {fireEvent, screen} from '@testing-library/react-native';
import {USER, VEHICLE} from './support/records';
import {
  advanceTime,
  confirmDialog,
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
} from './support/renderApp';

test('the return key does not repeat a pending request', async () => {
  const {backend} = await launchApp();
  backend.delayEndpoint('requestCode', 5000);
  await fillField('Mobile number', USER.phone);
  await pressButton('Send code');
  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');
  await advanceTime();
  expect(backend.listRequests('requestCode')).toHaveLength(1);
});

test('a response for a closed screen does not close the one below it', async () => {
  const {backend} = await launchSignedIn({vehicles: [VEHICLE]});
  backend.delayEndpoint('unlinkVehicle', 5000);
  await pressButton('Vehicles');
  await pressButton(VEHICLE.model);
  await pressButton('Unlink');
  await confirmDialog('Unlink');
  await pressButton('Back');
  await advanceTime(5000);
  expect(screen.getByText('No vehicles linked')).toBeOnTheScreen();
});
