import { type Box, enclose, grow, widthOf } from '../box';
import type { Polarity } from '../ink/inkLimits';
import { weightedMedian } from '../measures';
import { type Band, levelBottom, levelTop } from './band';
import type { Piece } from './piecesAlong';

/** Something that may be a line of text. Its box is tight to the ink. */
export interface TextLine extends Box {
  pieces: Piece[];
  band: Band;
  polarity: Polarity;
  /** From ascender to descender. Less than the box's height when tilted. */
  size: number;
  /** Typical grey levels, with ink as the darker. */
  ink: number;
  paper: number;
}

export const textLine = (
  pieces: Piece[],
  band: Band,
  polarity: Polarity,
): TextLine => {
  let top = band.top;
  let bottom = band.bottom;
  for (const piece of pieces) {
    top = Math.min(top, levelTop(piece, band.slope));
    bottom = Math.max(bottom, levelBottom(piece, band.slope));
  }
  return {
    ...enclose(pieces),
    pieces,
    band,
    polarity,
    size: bottom - top,
    ink: weightedMedian(pieces, (piece) => piece.blob.ink, widthOf),
    paper: weightedMedian(pieces, (piece) => piece.blob.paper, widthOf),
  };
};

/** The margin hides the letters' soft edges, which would hint at the word. */
export const coverOf = (line: TextLine): Box =>
  grow(line, 1 + 0.14 * line.size, 0.8 + 0.08 * line.size);
