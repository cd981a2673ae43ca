import { type Box, heightOf, widthOf } from '../box';
import type { Blob } from '../ink/blobs';
import { type Band, levelBottom, levelTop } from './band';
import { letterColumns } from './letterColumns';

/**
 * Ink on a line of text: a whole `glyph`, a `mark` (dot, accent or dash), or
 * letters `cut` out of something larger.
 */
export interface Piece extends Box {
  kind: 'glyph' | 'mark' | 'cut';
  blob: Blob;
}

// All in band heights.
/** Brackets, stacked accents and Persian tails stay this close to the band. */
const GLYPH_REACH = 1;
const MARK_DISTANCE = 0.55;
const MARK_REACH = 0.85;
const LONGEST_MARK = 1.6;
/** A blob this wide may be a letter with a leader line attached. */
const WIDEST_LETTER = 1.8;
/** A thin end longer than this is no part of a letter. */
const LONGEST_SERIF = 1.2;

const piece = (box: Box, kind: Piece['kind'], blob: Blob): Piece => ({
  left: box.left,
  top: box.top,
  right: box.right,
  bottom: box.bottom,
  kind,
  blob,
});

const withoutLeaders = (blob: Blob, band: Band): Piece[] => {
  const letters = letterColumns(blob, band, blob);
  const first = letters[0];
  const last = letters.at(-1);
  if (!first || !last) return [];
  const serif = LONGEST_SERIF * (band.bottom - band.top);
  if (first.left - blob.left <= serif && blob.right - last.right <= serif) {
    return [piece(blob, 'glyph', blob)];
  }
  return letters.map((box) => piece(box, 'cut', blob));
};

const piecesOf = (blob: Blob, band: Band, within: Box): Piece[] => {
  const height = band.bottom - band.top;
  const top = levelTop(blob, band.slope);
  const bottom = levelBottom(blob, band.slope);
  const reach = Math.max(band.top - top, bottom - band.bottom) / height;
  const inside =
    (Math.min(bottom, band.bottom) - Math.max(top, band.top)) / height;
  if (reach > GLYPH_REACH) {
    if (heightOf(blob) < height) return [];
    return letterColumns(blob, band, within).map((box) =>
      piece(box, 'cut', blob),
    );
  }
  if (inside < 0.4) {
    const isMark =
      inside > -MARK_DISTANCE &&
      reach < MARK_REACH &&
      widthOf(blob) < LONGEST_MARK * height;
    return isMark ? [piece(blob, 'mark', blob)] : [];
  }
  return widthOf(blob) > WIDEST_LETTER * height
    ? withoutLeaders(blob, band)
    : [piece(blob, 'glyph', blob)];
};

/** The ink that belongs to a band between two x positions, left to right. */
export const piecesAlong = (
  blobs: readonly Blob[],
  band: Band,
  left: number,
  right: number,
): Piece[] => {
  const reach = MARK_DISTANCE * (band.bottom - band.top);
  const drops = [band.slope * left, band.slope * right];
  const top = band.top - reach + Math.min(...drops);
  const bottom = band.bottom + reach + Math.max(...drops);
  const within = { left, top, right, bottom };
  return blobs
    .filter(
      (blob) =>
        blob.bottom > top &&
        blob.top < bottom &&
        blob.right > left &&
        blob.left < right,
    )
    .flatMap((blob) => piecesOf(blob, band, within))
    .sort((a, b) => a.left - b.left);
};
