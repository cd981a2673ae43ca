import { heightOf, widthOf } from '../box';
import { contrastOf, penOf } from '../ink/blobs';
import { sum } from '../measures';
import { bandHeight, levelBottom, levelTop } from './band';
import { toneGap } from './lettering';
import type { Piece } from './piecesAlong';
import { type InkAround, inkAround } from './surroundings';
import { sizeOf, type TextLine } from './textLine';

/** What tells text from art in any script. */
export interface Traits extends InkAround {
  /** In pixels. */
  size: number;
  /** In sizes. */
  length: number;
  pen: number;
  letters: number;
  contrast: number;
  /** Shares of its length under letters, of letters cut out, and of ink. */
  filled: number;
  cut: number;
  density: number;
  /** Runs of ink per pixel of length, and per row of a letter. */
  strokes: number;
  crossings: number;
  /** How much the letters differ in pen, tone and alignment. */
  penSpread: number;
  toneSpread: number;
  ragged: number;
  /** A letter's outline over its box's: 1 for a solid shape. */
  winding: number;
}

export const traitsOf = (line: TextLine): Traits => {
  const { pieces, band } = line;
  const size = sizeOf(line);
  const width = widthOf(line);
  const letters = pieces.filter((piece) => piece.kind !== 'mark');
  const inked = sum(letters, widthOf) || 1;
  const mean = (value: (piece: Piece) => number) =>
    sum(letters, (piece) => (piece.right - piece.left) * value(piece)) / inked;
  const offBand = (piece: Piece) =>
    Math.min(
      Math.abs(levelTop(piece, band.slope) - band.top),
      Math.abs(levelBottom(piece, band.slope) - band.bottom),
    );
  return {
    ...inkAround(line.layer, line.body, line, line),
    size,
    length: width / size,
    pen: line.pen / size,
    letters: letters.length,
    contrast: contrastOf(line),
    filled: inked / width,
    cut: mean((piece) => Number(piece.kind === 'cut')),
    density: sum(pieces, (piece) => piece.area) / (width * size),
    strokes: sum(pieces, (piece) => piece.runs.length) / width,
    crossings: mean((piece) => piece.runs.length / heightOf(piece)),
    penSpread: mean((piece) => Math.abs(penOf(piece) - line.pen)) / line.pen,
    toneSpread: mean((piece) => toneGap(piece, line)),
    ragged: mean(offBand) / bandHeight(band),
    winding: mean(
      (piece) => piece.outline / (2 * (widthOf(piece) + heightOf(piece))),
    ),
  };
};
