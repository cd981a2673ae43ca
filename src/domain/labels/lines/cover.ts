import { type Box, enclose, grow, heightOf } from '../box';
import { type Blob, contrastOf } from '../ink/blobs';
import { bandHeight, boxAlong, fillOf, levelTop, reachOf } from './band';
import { sizeOf, type TextLine } from './textLine';

/** Letters' soft edges would hint at the word: pixels plus a share of its size. */
const MARGIN_X = { px: 1, share: 0.12 };
const MARGIN_Y = { px: 1, share: 0.08 };
/** Next to another line, whole letters still keep this much. */
const LEAST_MARGIN_PX = 0.8;
const SURE_REACH = 0.9;
/** Hiding the very tip of a neighbour's letter does no harm. */
const BITE_PX = 0.8;

const isOnAnotherLine = (blob: Blob, line: TextLine) => {
  const height = heightOf(blob) / bandHeight(line.band);
  return (
    fillOf(blob, line.band) < 0.1 &&
    reachOf(blob, line.band) > 0.8 &&
    height > 0.6 &&
    height < 2.7 &&
    contrastOf(blob) > 0.3 * contrastOf(line)
  );
};

/** The mask for a line: its ink and a margin that spares the lines around it. */
export const coverOf = (line: TextLine): Box => {
  const { band } = line;
  const core = boxAlong(band, line.left, line.right, 0);
  const cover = grow(
    enclose([line, core]),
    MARGIN_X.px + MARGIN_X.share * sizeOf(line),
    MARGIN_Y.px + MARGIN_Y.share * sizeOf(line),
  );
  const whole = line.pieces.filter(
    (piece) => piece.kind !== 'cut' && reachOf(piece, band) < SURE_REACH,
  );
  const least = grow(
    enclose([boxAlong(band, line.left, line.right, -0.1), ...whole]),
    0,
    LEAST_MARGIN_PX,
  );
  for (const blob of line.layer.grid.touching(cover)) {
    if (!isOnAnotherLine(blob, line)) continue;
    if (levelTop(blob, band.slope) < band.top) {
      cover.top = Math.max(
        cover.top,
        Math.min(least.top, blob.bottom - BITE_PX),
      );
    } else {
      cover.bottom = Math.min(
        cover.bottom,
        Math.max(least.bottom, blob.top + BITE_PX),
      );
    }
  }
  return cover;
};
