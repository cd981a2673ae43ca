import type { Steps } from '../steps';
import type { Cells } from './cells';
import { spread } from './morphology';

/** XOR a pixel with one of these, and that kind of ink is the darker. */
export const DARK_INK = 0;
export const LIGHT_INK = 255;
export type Polarity = typeof DARK_INK | typeof LIGHT_INK;

/** In cells. Anything wider than the boldest pen stroke is background. */
const STROKE_RADIUS = 2;
/** Grey levels. Less than this is camera noise or JPEG ringing. */
const MIN_CONTRAST = 24;
/** Share of the strongest contrast nearby, so pale art behind text drops out. */
const INK_SHARE = 0.42;

/** Per cell, with the polarity applied. */
export interface InkLimits {
  columns: number;
  /** Pixels below this are ink. It is 0 in a cell that holds none. */
  limit: Uint8Array;
  paper: Uint8Array;
}

const CELLS_PER_STEP = 16_384;

export function* inkLimits(cells: Cells, polarity: Polarity): Steps<InkLimits> {
  const [inkiest, barest] =
    polarity === DARK_INK
      ? [cells.darkest, cells.lightest]
      : [cells.lightest, cells.darkest];
  const toInk = polarity ^ 255;
  // A closing. The extra cell keeps the rim of a filled shape from being ink.
  const wiped = yield* spread(barest, STROKE_RADIUS, polarity);
  const paper = (yield* spread(wiped, STROKE_RADIUS + 1, toInk)).pixels;
  const strongest = (yield* spread(inkiest, 1, toInk)).pixels;
  const own = inkiest.pixels;
  const limit = new Uint8Array(own.length);
  for (let cell = 0; cell < own.length; cell++) {
    if (cell % CELLS_PER_STEP === 0) yield;
    const level = (paper[cell] as number) ^ polarity;
    const depth = level - ((own[cell] as number) ^ polarity);
    if (depth <= MIN_CONTRAST) continue;
    const contrast = level - ((strongest[cell] as number) ^ polarity);
    const needed = Math.max(MIN_CONTRAST, INK_SHARE * contrast);
    if (depth > needed) limit[cell] = level - needed;
    paper[cell] = level;
  }
  return { columns: inkiest.width, limit, paper };
}
