import type { Page } from '@playwright/test';

import type { AnnotationPoint } from '@/services/api/schema';

export interface ImageSample {
  width: number;
  height: number;
  /** `other` is any color that is not close to one of the named ones. */
  colors: ('yellow' | 'blue' | 'other')[];
}

/** Decodes the stored pixels of the image at `uri`, and names the color at each of `points`. */
export function sampleImage(
  page: Page,
  uri: string,
  points: AnnotationPoint[],
): Promise<ImageSample> {
  return page.evaluate(
    async ({ uri, points }) => {
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const colors = points.map(({ x, y }) => {
        const [red = 0, green = 0, blue = 0] = context.getImageData(
          x * width,
          y * height,
          1,
          1,
        ).data;
        if (red > 230 && green > 200 && blue < 110) return 'yellow';
        return red < 40 && green < 40 && blue > 210 ? 'blue' : 'other';
      });
      return { width, height, colors };
    },
    { uri, points },
  );
}

/** An 800 by 400 JPEG as stored, gray with a blue top left quarter, and an EXIF orientation. */
export async function createOrientedJpeg(page: Page, orientation: number): Promise<Buffer> {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 400 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#808080';
    context.fillRect(0, 0, 800, 400);
    context.fillStyle = '#0000ff';
    context.fillRect(0, 0, 400, 200);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  const exifSegment = Buffer.from(
    [
      'ffe1 0022 457869660000', // APP1 marker, length, "Exif"
      '4d4d002a 00000008 0001', // big-endian TIFF header, one entry
      `0112 0003 00000001 000${orientation}0000`, // Orientation, one SHORT
      '00000000',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}
