import { enclose, heightOf, widthOf } from '../box';
import { type Blob, contrastOf, penOf, type Tone } from '../ink/blobs';
import { weightedMedian } from '../measures';
import { type Band, bandHeight, reachOf } from './band';
import type { Piece } from './piecesAlong';

/** How a line's letters are printed. */
export interface Lettering extends Tone {
  pen: number;
}

// In band heights.
const ON_BAND = 0.2;
const OFF_BAND = 0.5;
const MAX_REACH = 1;
const DASH_LENGTH = 1;
const END_LETTER = { gap: 0.4, size: 2.2 };
/** A letter that sits exactly on the band may be in another colour. */
const MAX_TONE_GAP = { onBand: 0.65, offBand: 0.4 };
// Relative to the lettering's own.
const MIN_CONTRAST = { onBand: 0.25, offBand: 0.65 };
const MAX_PEN = { sure: 1.9, possible: 2.3 };
const MAX_DARKER_PAPER = 0.5;
const END_LETTER_PAPER_GAP = 0.2;

const weightOf = (blob: Blob) =>
  (blob.right - blob.left) * (blob.paper - blob.ink);

export const letteringOf = (blobs: readonly Blob[]): Lettering => ({
  ink: weightedMedian(blobs, (blob) => blob.ink, weightOf),
  paper: weightedMedian(blobs, (blob) => blob.paper, weightOf),
  pen: weightedMedian(blobs, penOf, weightOf),
});

/** How unlike two tones are, as a share of the stronger one's contrast. */
export const toneGap = (a: Tone, b: Tone): number =>
  Math.max(Math.abs(a.ink - b.ink), Math.abs(a.paper - b.paper)) /
  Math.max(contrastOf(a), contrastOf(b));

/** One straight stroke, which at the end of a line is a leader. */
const isDash = (piece: Piece, band: Band) =>
  piece.kind === 'mark' &&
  widthOf(piece) > DASH_LENGTH * bandHeight(band) &&
  piece.runs.length < 1.3 * heightOf(piece);

/** Whether a piece is plainly one more letter, and not art beside the text. */
export const matches = (
  piece: Piece,
  lettering: Lettering,
  band: Band,
): boolean => {
  const reach = reachOf(piece, band);
  return (
    piece.kind !== 'cut' &&
    !isDash(piece, band) &&
    reach < MAX_REACH &&
    toneGap(piece, lettering) <
      MAX_TONE_GAP[reach < ON_BAND ? 'onBand' : 'offBand'] &&
    penOf(piece) < MAX_PEN.sure * lettering.pen
  );
};

/** False for a piece that is much thicker or paler than the text. */
export const couldBeLetter = (
  piece: Piece,
  lettering: Lettering,
  band: Band,
): boolean => {
  if (penOf(piece) >= MAX_PEN.possible * lettering.pen) return false;
  if (piece.kind === 'mark') return true;
  const contrast = contrastOf(lettering);
  const isOff = piece.kind === 'cut' || reachOf(piece, band) > OFF_BAND;
  return (
    contrastOf(piece) > MIN_CONTRAST[isOff ? 'offBand' : 'onBand'] * contrast &&
    lettering.paper - piece.paper < MAX_DARKER_PAPER * contrast
  );
};

/** Adds the pieces in between, and an end letter that a leader made doubtful. */
export const withEndLetters = (
  chosen: Piece[],
  all: Piece[],
  band: Band,
): Piece[] => {
  const { left, right } = enclose(chosen);
  const gap = END_LETTER.gap * bandHeight(band);
  const size = END_LETTER.size * bandHeight(band);
  const lettering = letteringOf(chosen);
  const isDoubtful = (piece: Piece) =>
    (piece.kind === 'glyph'
      ? reachOf(piece, band) > OFF_BAND && heightOf(piece) < size
      : !isDash(piece, band)) &&
    Math.abs(piece.paper - lettering.paper) <
      END_LETTER_PAPER_GAP * contrastOf(lettering);
  const adjoins = (piece: Piece) =>
    piece.right >= left - gap &&
    piece.left <= right + gap &&
    piece.left >= left - size &&
    piece.right <= right + size;
  return all.filter(
    (piece) =>
      (piece.left >= left && piece.right <= right) ||
      (adjoins(piece) && isDoubtful(piece)),
  );
};
