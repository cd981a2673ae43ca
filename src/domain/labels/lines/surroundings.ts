import type { Box } from '../box';
import { contrastOf, type Tone } from '../ink/blobs';
import type { InkLayer } from '../ink/inkLayer';
import type { Band } from './band';

const SAMPLES = 32;
/** Clears the letters' own soft edges. */
const MARGIN_PX = 2;

/** The pixels just above and below a line: 0 is clear paper, 1 solid ink. */
export interface InkAround {
  /** The clearer of the two sides. */
  quiet: number;
  busy: number;
}

export const inkAround = (
  { image, polarity }: InkLayer,
  body: Band,
  { left, right }: Box,
  tone: Tone,
): InkAround => {
  const stride = Math.ceil((right - left) / SAMPLES);
  const side = (y: number) => {
    let total = 0;
    let count = 0;
    for (let x = left; x < right; x += stride) {
      count++;
      const value =
        image.pixels[Math.floor(y + body.slope * x) * image.width + x];
      if (value !== undefined)
        total += Math.abs(tone.paper - (value ^ polarity));
    }
    return total / count / contrastOf(tone);
  };
  const above = side(body.top - MARGIN_PX);
  const below = side(body.bottom + MARGIN_PX - 0.01);
  return { quiet: Math.min(above, below), busy: Math.max(above, below) };
};
