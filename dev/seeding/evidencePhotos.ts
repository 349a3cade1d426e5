import type {Context} from '../../server/src/features/common/context';
import {importRows} from './importRows';
import {drawJpeg} from './pictures';

/** The rear of a car on a road. `scale` is its width as a share of the picture's. */
function drawRoadScene(scale: number): Promise<Buffer> {
  return drawJpeg(640, 480, (x, y) => {
    const carX = Math.abs(x - 0.5) / scale;
    const carY = (y - 0.4) / scale - 0.4;
    const isInBox = (
      left: number,
      right: number,
      top: number,
      bottom: number,
    ): boolean => carX >= left && carX < right && carY >= top && carY < bottom;

    if (isInBox(0, 0.16, 0.14, 0.27)) {
      return [29, 78, 216];
    }
    if (isInBox(0.28, 0.47, 0, 0.1)) {
      return [200, 40, 40];
    }
    if (isInBox(0, 0.42 + carY / 3, -0.44, -0.15)) {
      return [30, 41, 59];
    }
    if (isInBox(0, Math.min(0.5, 0.5 + carY / 3), -0.5, 0.38)) {
      return [226, 232, 240];
    }
    if (isInBox(0.3, 0.46, 0.38, 0.52)) {
      return [15, 23, 42];
    }
    if (y < 0.25) {
      return [191, 211, 230];
    }
    const roadX = Math.abs(x - 0.5) / (y - 0.15);
    if (roadX > 1.3) {
      return [104, 132, 104];
    }
    return Math.abs(roadX - 0.55) < 0.02 ? [240, 240, 230] : [88, 96, 108];
  });
}

/** Gives each violation a near and a far picture. */
export async function importEvidencePhotos(
  context: Context,
  violationNumbers: (string | number)[],
): Promise<void> {
  await importRows(
    context,
    'evidence-photos',
    violationNumbers.map(number => ({number, files: 'near.jpg|far.jpg'})),
    {
      'near.jpg': await drawRoadScene(0.5),
      'far.jpg': await drawRoadScene(0.25),
    },
  );
}
