import ImageResizer from '@bam.tech/react-native-image-resizer';
import {MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS} from '@lutong/contract';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createPhotoService} from '../../../src/native/photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CAMERA_REQUEST = {source: 'camera', maxCount: 1, cameraFacing: 'front'};
const LIBRARY_REQUEST = {source: 'library', maxCount: 2, cameraFacing: 'back'};
const ASSET = {uri: 'file:///tmp/original.jpg', width: 800, height: 600};
const RESIZED = {
  uri: 'file:///cache/resized.jpg',
  width: 800,
  height: 600,
  size: 90_000,
};
const PHOTO = {uri: RESIZED.uri, width: 800, height: 600, byteCount: 90_000};

const {createResizedImage} = ImageResizer;
const requestPermission = jest.fn();
const photos = createPhotoService({requestPermission});

beforeEach(() => {
  jest.resetAllMocks();
  requestPermission.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({assets: [ASSET]});
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  createResizedImage.mockResolvedValue(RESIZED);
});

describe('picking', () => {
  test('opens the requested camera without saving to the library', async () => {
    await photos.pickPhotos(CAMERA_REQUEST);
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({cameraType: 'front', saveToPhotos: false}),
    );
  });

  test.each([
    ['requestable', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('camera permission %s gives %s', async (permission, expectedStatus) => {
    requestPermission.mockResolvedValue(permission);
    expect(await photos.pickPhotos(CAMERA_REQUEST)).toEqual({
      status: expectedStatus,
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('requests no permission for the library', async () => {
    await photos.pickPhotos(LIBRARY_REQUEST);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{assets: []}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'others'}, 'unavailable'],
  ])('the picker response %j gives %s', async (response, expectedStatus) => {
    launchCamera.mockResolvedValue(response);
    expect(await photos.pickPhotos(CAMERA_REQUEST)).toEqual({
      status: expectedStatus,
    });
  });

  test('enforces maxCount when the picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET, ASSET]});
    const result = await photos.pickPhotos(LIBRARY_REQUEST);
    expect(result.photos).toHaveLength(2);
  });

  test('counts a 0 × 0 iCloud asset as unreadable', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{...ASSET, width: 0, height: 0}, ASSET],
    });
    expect(await photos.pickPhotos(LIBRARY_REQUEST)).toEqual({
      status: 'picked',
      photos: [PHOTO],
      unreadableCount: 1,
    });
  });
});

describe('compression', () => {
  test('returns the re-encoded file even for a small JPEG', async () => {
    expect(await photos.pickPhotos(LIBRARY_REQUEST)).toEqual({
      status: 'picked',
      photos: [PHOTO],
      unreadableCount: 0,
    });
  });

  test('requests a bounded JPEG without metadata or enlargement', async () => {
    await photos.pickPhotos(LIBRARY_REQUEST);
    expect(createResizedImage).toHaveBeenCalledWith(
      ASSET.uri,
      MAX_PHOTO_EDGE_PIXELS,
      MAX_PHOTO_EDGE_PIXELS,
      'JPEG',
      80,
      0,
      null,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
  });

  test('retries at a lower quality when the output is too large', async () => {
    createResizedImage.mockResolvedValueOnce({
      ...RESIZED,
      size: MAX_PHOTO_BYTES + 1,
    });
    const result = await photos.pickPhotos(LIBRARY_REQUEST);
    const qualities = createResizedImage.mock.calls.map(call => call[4]);
    expect(qualities).toEqual([80, 60]);
    expect(result.photos).toEqual([PHOTO]);
  });

  test.each([0, MAX_PHOTO_BYTES + 1])(
    'never returns a file of %d bytes',
    async size => {
      createResizedImage.mockResolvedValue({...RESIZED, size});
      expect(await photos.pickPhotos(LIBRARY_REQUEST)).toEqual({
        status: 'picked',
        photos: [],
        unreadableCount: 1,
      });
    },
  );

  test('keeps the other photos when one fails to decode', async () => {
    launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET]});
    createResizedImage.mockRejectedValueOnce(new Error('Decoding failed'));
    expect(await photos.pickPhotos(LIBRARY_REQUEST)).toEqual({
      status: 'picked',
      photos: [PHOTO],
      unreadableCount: 1,
    });
  });
});

describe('isPhotoAvailable', () => {
  test('is true while the file is readable', async () => {
    jest.spyOn(global, 'fetch').mockResolvedValue({ok: true});
    expect(await photos.isPhotoAvailable(PHOTO)).toBe(true);
    expect(fetch).toHaveBeenCalledWith(PHOTO.uri);
  });

  test('is false after the file is purged', async () => {
    jest
      .spyOn(global, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));
    expect(await photos.isPhotoAvailable(PHOTO)).toBe(false);
  });
});

test('the upload part has the uri, name and type that Android requires', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await photos.createUploadBody(PHOTO);
  expect(append).toHaveBeenCalledWith('photo', {
    uri: PHOTO.uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
