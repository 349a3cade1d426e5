import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {Asset, ImagePickerResponse} from 'react-native-image-picker';
import type {
  LocalPhoto,
  PermissionService,
  PhotoRequest,
  PhotoResult,
  PhotoService,
} from '../types/device';
import {compressPhoto} from './compressPhoto';

function launchPicker(request: PhotoRequest): Promise<ImagePickerResponse> {
  if (request.source === 'camera') {
    return launchCamera({
      mediaType: 'photo',
      cameraType: request.cameraFacing,
      presentationStyle: 'fullScreen',
      saveToPhotos: false,
    });
  }
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: request.maxCount,
  });
}

/** Resolves null for an unreadable asset. */
async function compressAsset({uri, width}: Asset): Promise<LocalPhoto | null> {
  // A failed iCloud download yields a 0 × 0 asset.
  if (!uri || width === 0) {
    return null;
  }
  return compressPhoto(uri).catch(() => null);
}

async function compressAssets(assets: Asset[]): Promise<PhotoResult> {
  const photos: LocalPhoto[] = [];
  // Sequential, so that only one decoded bitmap is in memory at a time.
  for (const asset of assets) {
    const photo = await compressAsset(asset);
    if (photo) {
      photos.push(photo);
    }
  }
  return {
    status: 'picked',
    photos,
    unreadableCount: assets.length - photos.length,
  };
}

async function isPhotoAvailable({uri}: LocalPhoto): Promise<boolean> {
  try {
    // Unlike `Image.getSize`, this reads the file and not the image cache.
    return (await fetch(uri)).ok;
  } catch {
    return false;
  }
}

async function createUploadBody({uri}: LocalPhoto): Promise<FormData> {
  const body = new FormData();
  body.append('photo', {uri, name: 'photo.jpg', type: 'image/jpeg'});
  return body;
}

export function createPhotoService(
  permissions: PermissionService,
): PhotoService {
  async function pickPhotos(request: PhotoRequest): Promise<PhotoResult> {
    // The picker does not report a denied camera. The library needs no permission.
    if (request.source === 'camera') {
      const status = await permissions.requestPermission('camera');
      if (status !== 'granted') {
        return {status: status === 'unavailable' ? 'unavailable' : 'denied'};
      }
    }

    const {didCancel, errorCode, assets = []} = await launchPicker(request);
    if (errorCode) {
      return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
    }
    if (didCancel || assets.length === 0) {
      return {status: 'cancelled'};
    }
    // Android's fallback document picker ignores `selectionLimit`.
    return compressAssets(assets.slice(0, request.maxCount));
  }

  return {pickPhotos, isPhotoAvailable, createUploadBody};
}
