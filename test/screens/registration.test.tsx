import {act, screen} from '@testing-library/react-native';
import {USER} from './support/records';
import {advanceTime, launchSignedIn, pressButton} from './support/renderApp';

function resumeAtPhoto() {
  return launchSignedIn({
    user: {...USER, verification: 'pending_verification', hasFacePhoto: false},
  });
}

async function takePhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

test('registration needs consent', async () => {
  await launchSignedIn({user: null});
  await pressButton('Continue');
  expect(
    screen.getByText('Agree to the privacy notice to continue'),
  ).toBeOnTheScreen();
});

test('a registration cut off before the photo resumes there', async () => {
  await resumeAtPhoto();
  await takePhoto();
  await pressButton('Submit for review');
  expect(screen.getByText('Identity check pending')).toBeOnTheScreen();
});

test.each([
  ['camera', 'Take a photo'],
  ['library', 'Choose from library'],
])('a denied %s offers Settings', async (_source, label) => {
  const {device} = await resumeAtPhoto();
  device.photos.pickPhotos.mockResolvedValue({status: 'denied'});
  await pressButton('Add a photo');
  await pressButton(label);
  await pressButton('Open Settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('an upload times out only after 15 seconds without progress', async () => {
  const {backend} = await resumeAtPhoto();
  backend.delayEndpoint('uploadFacePhoto', 60_000);
  await takePhoto();
  await pressButton('Submit for review');
  await advanceTime(10_000);
  act(() =>
    backend.listRequests('uploadFacePhoto')[0].reportProgress({progress: 0.5}),
  );
  await advanceTime(10_000);
  expect(
    screen.getByRole('progressbar', {name: 'Uploading'}),
  ).toHaveAccessibilityValue({now: 50});
  await advanceTime(5000);
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
});
