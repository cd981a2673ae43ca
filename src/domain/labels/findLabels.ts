import type { Rect } from '@/domain/masks/rect';
import { enclose, heightOf, toRect, widthOf } from './box';
import type { GreyImage } from './greyImage';
import { summariseCells } from './ink/cells';
import { findBlobs } from './ink/findBlobs';
import { DARK_INK, LIGHT_INK } from './ink/inkLimits';
import { bandThrough } from './lines/band';
import { piecesAlong } from './lines/piecesAlong';
import { inkAround } from './lines/surroundings';
import { coverOf, type TextLine, textLine } from './lines/textLine';
import type { Steps } from './steps';
import { chainGlyphs } from './suggest/chains';

/** A mask for every label on an image, in reading order. */
export function* findLabels(image: GreyImage): Steps<Rect[]> {
  const cells = yield* summariseCells(image);
  const lines: TextLine[] = [];
  for (const polarity of [DARK_INK, LIGHT_INK] as const) {
    const blobs = yield* findBlobs(image, cells, polarity);
    const glyphs = blobs.filter(
      (blob) =>
        heightOf(blob) >= 5 &&
        heightOf(blob) < 120 &&
        widthOf(blob) < 8 * heightOf(blob),
    );
    for (const chain of yield* chainGlyphs(glyphs)) {
      if (chain.length < 3) continue;
      const band = bandThrough(chain, 0);
      const { left, right } = enclose(chain);
      const pieces = piecesAlong(blobs, band, left, right);
      if (!pieces.length) continue;
      const line = textLine(pieces, band, polarity);
      if (inkAround(image, line) < 0.12 && line.paper - line.ink > 60)
        lines.push(line);
      yield;
    }
  }
  return lines
    .sort((a, b) => a.top - b.top)
    .map((line) => toRect(coverOf(line), image));
}
