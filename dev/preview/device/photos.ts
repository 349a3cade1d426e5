import {MAX_PHOTO_EDGE_PIXELS, PHOTO_FIELD_NAME} from '@lutong/contract';
import type {LocalPhoto, PhotoService} from '../../../src/types/device';
import {getPhoneState} from '../phoneState';

const JPEG_QUALITY = 0.8;

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: allowsMultiple,
    });
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function compressPhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return {
    uri: URL.createObjectURL(blob),
    width: canvas.width,
    height: canvas.height,
    byteCount: blob.size,
  };
}

/** Object URLs die with the page, as a phone's temporary files can with the app. */
export const browserPhotos: PhotoService = {
  async pickPhotos({source, maxCount}) {
    if (
      getPhoneState()[
        source === 'camera' ? 'Camera permission' : 'Library permission'
      ] === 'denied'
    ) {
      return {status: 'denied'};
    }
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    const results = await Promise.allSettled(
      files.slice(0, maxCount).map(compressPhoto),
    );
    const photos = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    return {
      status: 'picked',
      photos,
      unreadableCount: results.length - photos.length,
    };
  },
  isPhotoAvailable: photo =>
    fetch(photo.uri).then(
      () => true,
      () => false,
    ),
  async createUploadBody(photo) {
    const response = await fetch(photo.uri);
    const body = new FormData();
    body.append(PHOTO_FIELD_NAME, await response.blob(), 'photo.jpg');
    return body;
  },
};
