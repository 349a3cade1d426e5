import sharp from 'sharp';

type Rgb = [red: number, green: number, blue: number];

/** Draws a JPEG from `getColor`, which receives coordinates from 0 to 1. */
export function drawJpeg(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgb,
): Promise<Buffer> {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(
      getColor((index % width) / width, Math.floor(index / width) / height),
      index * 3,
    );
  }
  return sharp(pixels, {raw: {width, height, channels: 3}})
    .jpeg()
    .toBuffer();
}

/** A head-and-shoulders silhouette. */
export function drawPortrait(): Promise<Buffer> {
  return drawJpeg(360, 360, (x, y) =>
    Math.hypot(x - 0.5, y - 0.38) < 0.19 || Math.hypot(x - 0.5, y - 1) < 0.38
      ? [71, 85, 105]
      : [219, 234, 254],
  );
}
