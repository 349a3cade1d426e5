import sharp from 'sharp';
import {MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_PIXELS} from '@lutong/contract';
import {Refusal} from '../common/refusal';

const JPEG_QUALITY = 85;

// Uploads are untrusted, so no other decoder may see them.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpegBuffer']});

export function resizeJpeg(
  jpeg: Buffer,
  maxEdgePixels: number,
): Promise<Buffer> {
  return sharp(jpeg, {limitInputPixels: MAX_PHOTO_PIXELS})
    .rotate()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
}

/** Decodes and re-encodes, which proves the file complete and drops its metadata. */
export async function sanitizeJpeg(upload: Buffer): Promise<Buffer> {
  try {
    return await resizeJpeg(upload, MAX_PHOTO_EDGE_PIXELS);
  } catch (cause) {
    const exceedsPixelLimit = /pixel limit/.test((cause as Error).message);
    throw new Refusal(
      exceedsPixelLimit ? 'photo_too_many_pixels' : 'photo_invalid',
      {cause},
    );
  }
}
