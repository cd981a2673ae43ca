import type { GreyImage } from '../greyImage';
import type { Steps } from '../steps';

/** The background is worked out per cell, which is 16 times less work. */
export const CELL = 4;

/** Images with one pixel per cell. */
export interface Cells {
  darkest: GreyImage;
  lightest: GreyImage;
}

const ROWS_PER_STEP = 32;

export function* summariseCells(image: GreyImage): Steps<Cells> {
  const { pixels } = image;
  const width = Math.floor(image.width / CELL);
  const height = Math.floor(image.height / CELL);
  const darkest = new Uint8Array(width * height).fill(255);
  const lightest = new Uint8Array(width * height);
  for (let y = 0; y < height * CELL; y++) {
    const first = Math.floor(y / CELL) * width;
    let at = y * image.width;
    for (let cell = first; cell < first + width; cell++) {
      // Unrolled: without a JIT this is the hottest loop of all.
      const a = pixels[at++] as number;
      const b = pixels[at++] as number;
      const c = pixels[at++] as number;
      const d = pixels[at++] as number;
      const isFlat = a === b && b === c && c === d;
      const low = isFlat ? a : Math.min(a, b, c, d);
      const high = isFlat ? a : Math.max(a, b, c, d);
      if (low < (darkest[cell] as number)) darkest[cell] = low;
      if (high > (lightest[cell] as number)) lightest[cell] = high;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return {
    darkest: { width, height, pixels: darkest },
    lightest: { width, height, pixels: lightest },
  };
}
