import { readFile } from 'node:fs/promises';

import type { RgbaPixels } from '@/dev/common/pdfium/render';
import { decodePixels } from '@/dev/node/imageCodec';
import type { PagePoint, PageRect } from '@/lib/model/geometry';

/** Decodes an image file, given as a path or as bytes. */
export async function readImagePixels(image: string | Uint8Array) {
  return decodePixels(typeof image === 'string' ? await readFile(image) : image);
}

/** Returns `[red, green, blue, alpha]` at a point in 0-1 of the image. */
export function getPixelColor({ data, widthPx, heightPx }: RgbaPixels, { x, y }: PagePoint) {
  const offset = (Math.floor(y * heightPx) * widthPx + Math.floor(x * widthPx)) * 4;
  return [...data.subarray(offset, offset + 4)];
}

/** Returns the mean of the colour channels inside `rect`: 0 is black and 255 is white. */
export function getMeanBrightness({ data, widthPx, heightPx }: RgbaPixels, rect: PageRect) {
  let sum = 0;
  let pixelCount = 0;
  for (let row = Math.ceil(rect.y * heightPx); row + 1 <= (rect.y + rect.h) * heightPx; row++) {
    const endColumn = (rect.x + rect.w) * widthPx;
    for (let column = Math.ceil(rect.x * widthPx); column + 1 <= endColumn; column++) {
      const offset = (row * widthPx + column) * 4;
      sum += (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
      pixelCount += 1;
    }
  }
  return sum / pixelCount;
}

/** Returns the bounds, in 0-1, of the pixels that differ by more than `tolerance`, or null. */
export function findChangedRect(before: RgbaPixels, after: RgbaPixels, tolerance = 8) {
  const { widthPx, heightPx } = before;
  if (after.widthPx !== widthPx || after.heightPx !== heightPx) {
    throw new RangeError(
      `Sizes differ: ${widthPx} x ${heightPx} and ${after.widthPx} x ${after.heightPx}`,
    );
  }
  let [left, top, right, bottom] = [widthPx, heightPx, 0, 0];
  for (let offset = 0; offset < before.data.length; offset++) {
    if (Math.abs(before.data[offset] - after.data[offset]) <= tolerance) continue;
    const column = (offset >> 2) % widthPx;
    const row = Math.floor((offset >> 2) / widthPx);
    left = Math.min(left, column);
    top = Math.min(top, row);
    right = Math.max(right, column + 1);
    bottom = Math.max(bottom, row + 1);
  }
  if (right === 0) return null;
  return {
    x: left / widthPx,
    y: top / heightPx,
    w: (right - left) / widthPx,
    h: (bottom - top) / heightPx,
  };
}

/** Returns the bounds, in 0-1, of everything that is not white, or null for a blank page. */
export function findInkRect(pixels: RgbaPixels, tolerance?: number) {
  const white = { ...pixels, data: new Uint8Array(pixels.data.length).fill(255) };
  return findChangedRect(white, pixels, tolerance);
}
