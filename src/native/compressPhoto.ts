import ImageResizer from '@bam.tech/react-native-image-resizer';
import {MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS} from '@lutong/contract';
import type {LocalPhoto} from '../types/device';

// The resizer has no size target, so these are tried in order.
const JPEG_QUALITY_PERCENTAGES = [80, 60, 40];
const ROTATION_DEGREES = 0;
// Null selects the cache directory, which is private and not backed up.
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/** Re-encodes even a small JPEG: the picker keeps GPS tags and mislabels HEIC. */
export async function compressPhoto(sourceUri: string): Promise<LocalPhoto> {
  for (const quality of JPEG_QUALITY_PERCENTAGES) {
    const {uri, width, height, size} = await ImageResizer.createResizedImage(
      sourceUri,
      MAX_PHOTO_EDGE_PIXELS,
      MAX_PHOTO_EDGE_PIXELS,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    if (size > 0 && size <= MAX_PHOTO_BYTES) {
      return {uri, width, height, byteCount: size};
    }
  }
  throw new Error(`JPEG output is empty or exceeds ${MAX_PHOTO_BYTES} bytes`);
}
