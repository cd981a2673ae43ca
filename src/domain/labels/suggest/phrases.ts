import { type Box, enclose, heightOf, middleX, widthOf } from '../box';
import type { Blob } from '../ink/blobs';
import type { InkLayer } from '../ink/inkLayer';
import { type Band, bandHeight, bandThrough } from '../lines/band';
import {
  couldBeLetter,
  letteringOf,
  matches,
  withEndLetters,
} from '../lines/lettering';
import { type Piece, piecesAlong } from '../lines/piecesAlong';
import { inkAround } from '../lines/surroundings';
import { type TextLine, textLine } from '../lines/textLine';
import { weightedMedian } from '../measures';

const GLYPH_HEIGHT_PX = { min: 5, max: 130 };
/** Blur, or a joined script, makes one blob of a word. */
const WIDEST_GLYPH = 9;
const SPARSEST_GLYPH = 0.09;
const MAX_SLOPE = 0.13;
/** A chain with this much ink on both sides is texture: spare the work. */
const MAX_INK_AROUND = 0.3;
// In band heights.
const ASCENDER = 0.3;
const SEARCH_BEYOND = 4;
const WORD_GAP = 0.5;

export const isGlyph = (blob: Blob): boolean => {
  const height = heightOf(blob);
  return (
    height >= GLYPH_HEIGHT_PX.min &&
    height <= GLYPH_HEIGHT_PX.max &&
    widthOf(blob) < WIDEST_GLYPH * height &&
    blob.area > SPARSEST_GLYPH * height * widthOf(blob)
  );
};

/** Its slope is the median between glyphs that are half the line apart. */
export const bandOf = (glyphs: readonly Box[]): Band => {
  const half = Math.floor(glyphs.length / 2);
  if (half < 2) return bandThrough(glyphs, 0);
  const slopes = glyphs.slice(0, -half).flatMap((a, index) => {
    const b = glyphs[index + half] as Box;
    const run = Math.max(1, middleX(b) - middleX(a));
    return [(b.top - a.top) / run, (b.bottom - a.bottom) / run];
  });
  const slope = weightedMedian(slopes, Number, () => 1);
  return bandThrough(glyphs, Math.abs(slope) < MAX_SLOPE ? slope : 0);
};

/** The close-set runs of pieces that reach into `seed`. */
const wordsAt = (pieces: Piece[], seed: Box, maxGap: number): Piece[] => {
  const words: Piece[][] = [];
  let right = -Infinity;
  for (const piece of pieces) {
    if (piece.left - right > maxGap) words.push([]);
    words.at(-1)?.push(piece);
    right = Math.max(right, piece.right);
  }
  const isSeeded = (piece: Piece) =>
    piece.kind === 'glyph' &&
    piece.right > seed.left &&
    piece.left < seed.right;
  return words.filter((word) => word.some(isSeeded)).flat();
};

/** Completes a chain with its dots, accents and letters that touch a line. */
export const phraseFrom = (layer: InkLayer, chain: Blob[]): TextLine | null => {
  const seed = enclose(chain);
  const band = bandOf(chain);
  const height = bandHeight(band);
  const lettering = letteringOf(chain);
  const body = {
    top: band.top - ASCENDER * height,
    bottom: band.bottom + ASCENDER * height,
    slope: band.slope,
  };
  if (inkAround(layer, body, seed, lettering).quiet > MAX_INK_AROUND)
    return null;
  const reach = SEARCH_BEYOND * height;
  const possible = piecesAlong(
    layer,
    band,
    seed.left - reach,
    seed.right + reach,
  ).filter((piece) => couldBeLetter(piece, lettering, band));
  const likely = possible.filter(
    (piece) =>
      (piece.left > seed.left && piece.right < seed.right) ||
      matches(piece, lettering, band),
  );
  const words = wordsAt(likely, seed, WORD_GAP * height);
  return words.length
    ? textLine(layer, withEndLetters(words, possible, band), band)
    : null;
};
