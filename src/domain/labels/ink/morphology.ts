import type { GreyImage } from '../greyImage';
import type { Steps } from '../steps';

const ROWS_PER_STEP = 32;

/**
 * A running maximum along each row, written out as a column, so that doing it
 * twice covers a square. `flip` is 255 for a minimum instead.
 */
function* sweep(
  { width, height, pixels }: GreyImage,
  radius: number,
  flip: number,
): Steps<GreyImage> {
  const swept = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    const end = start + width;
    let best = -1;
    let last = Math.min(end, start + radius) - 1;
    let bestAt = start - radius - 1;
    for (let at = start, to = y; at < end; at++, to += height) {
      if (last < end - 1) last++;
      const entering = (pixels[last] as number) ^ flip;
      if (bestAt < at - radius) {
        best = -1;
        for (let next = Math.max(start, at - radius); next < last; next++) {
          const value = (pixels[next] as number) ^ flip;
          if (value < best) continue;
          best = value;
          bestAt = next;
        }
      }
      if (entering >= best) {
        best = entering;
        bestAt = last;
      }
      swept[to] = best ^ flip;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { width: height, height: width, pixels: swept };
}

/** Gives each pixel the brightest (`flip` 0) or darkest (255) value near it. */
export function* spread(
  image: GreyImage,
  radius: number,
  flip: number,
): Steps<GreyImage> {
  return yield* sweep(yield* sweep(image, radius, flip), radius, flip);
}
