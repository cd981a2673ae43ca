import type { GreyImage } from '../greyImage';
import type { Steps } from '../steps';
import type { Cells } from './cells';
import { spread } from './morphology';

/** XOR a pixel with one of these, and that kind of ink is the darker. */
const DARK_INK = 0;
const LIGHT_INK = 255;
export const POLARITIES = [DARK_INK, LIGHT_INK] as const;
export type Polarity = (typeof POLARITIES)[number];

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

const CELLS_PER_STEP = 8192;

const strongestNear = (
  { width, pixels }: GreyImage,
  cell: number,
  polarity: Polarity,
) => {
  const x = cell % width;
  const before = x > 0 ? 1 : 0;
  const after = x < width - 1 ? 1 : 0;
  let strongest = 255;
  for (let row = cell - width; row <= cell + width; row += width) {
    if (row < 0 || row >= pixels.length) continue;
    for (let at = row - before; at <= row + after; at++) {
      const value = (pixels[at] as number) ^ polarity;
      if (value < strongest) strongest = value;
    }
  }
  return strongest;
};

export function* inkLimits(cells: Cells, polarity: Polarity): Steps<InkLimits> {
  const [inkiest, barest] =
    polarity === DARK_INK
      ? [cells.darkest, cells.lightest]
      : [cells.lightest, cells.darkest];
  const toInk = polarity ^ 255;
  // A closing. The extra cell keeps the rim of a filled shape from being ink.
  const wiped = yield* spread(barest, STROKE_RADIUS, polarity);
  const paper = (yield* spread(wiped, STROKE_RADIUS + 1, toInk)).pixels;
  const own = inkiest.pixels;
  const limit = new Uint8Array(own.length);
  for (let cell = 0; cell < own.length; cell++) {
    if (cell % CELLS_PER_STEP === 0) yield;
    const level = (paper[cell] as number) ^ polarity;
    const depth = level - ((own[cell] as number) ^ polarity);
    if (depth <= MIN_CONTRAST) continue;
    const contrast = level - strongestNear(inkiest, cell, polarity);
    const needed = Math.max(MIN_CONTRAST, INK_SHARE * contrast);
    if (depth > needed) limit[cell] = level - needed;
    paper[cell] = level;
  }
  return { columns: inkiest.width, limit, paper };
}
