import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/services/graphics';

/** The factors of the unpremultiplied input channels, each in 0-1, and a constant. */
type ColorMatrixRow = [red: number, green: number, blue: number, alpha: number, offset: number];

export type ColorMatrix = Record<'red' | 'green' | 'blue' | 'alpha', ColorMatrixRow>;

export const IDENTITY_COLOR_MATRIX: ColorMatrix = {
  red: [1, 0, 0, 0, 0],
  green: [0, 1, 0, 0, 0],
  blue: [0, 0, 1, 0, 0],
  alpha: [0, 0, 0, 1, 0],
};

/** Draws `image` at the canvas's origin, with each pixel multiplied by the matrix. */
export function drawWithColorMatrix(
  { Skia }: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  { red, green, blue, alpha }: ColorMatrix,
): void {
  const colorFilter = Skia.ColorFilter.MakeMatrix([...red, ...green, ...blue, ...alpha]);
  const paint = Skia.Paint();
  paint.setColorFilter(colorFilter);
  canvas.drawImage(image, 0, 0, paint);
  paint.dispose();
  colorFilter.dispose();
}
