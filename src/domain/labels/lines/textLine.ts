import { type Box, enclose } from '../box';
import type { InkLayer } from '../ink/inkLayer';
import { type Band, bandHeight, levelBottom, levelTop } from './band';
import { type Lettering, letteringOf } from './lettering';
import type { Piece } from './piecesAlong';

/** Something that may be a line of text. Its box is tight to the ink. */
export interface TextLine extends Box, Lettering {
  layer: InkLayer;
  pieces: Piece[];
  band: Band;
  /** The band widened to take in ascenders, descenders and marks. */
  body: Band;
}

/** From ascender to descender. Less than its box's height when tilted. */
export const sizeOf = (line: TextLine): number =>
  Math.max(1, bandHeight(line.body));

export const textLine = (
  layer: InkLayer,
  pieces: Piece[],
  band: Band,
): TextLine => {
  const body = { top: Infinity, bottom: -Infinity, slope: band.slope };
  for (const piece of pieces) {
    body.top = Math.min(body.top, levelTop(piece, band.slope));
    body.bottom = Math.max(body.bottom, levelBottom(piece, band.slope));
  }
  return {
    ...enclose(pieces),
    ...letteringOf(pieces),
    layer,
    pieces,
    band,
    body,
  };
};
