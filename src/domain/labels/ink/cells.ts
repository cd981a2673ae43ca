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
      let low = darkest[cell] as number;
      let high = lightest[cell] as number;
      for (const end = at + CELL; at < end; at++) {
        const value = pixels[at] as number;
        if (value < low) darkest[cell] = low = value;
        if (value > high) lightest[cell] = high = value;
      }
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return {
    darkest: { width, height, pixels: darkest },
    lightest: { width, height, pixels: lightest },
  };
}
