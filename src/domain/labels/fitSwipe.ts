import type { Rect } from '@/domain/masks/rect';
import { middleY, shift, toRect, transpose, widthOf } from './box';
import type { GreyImage } from './greyImage';
import { summariseCells } from './ink/cells';
import { findBlobs } from './ink/findBlobs';
import { DARK_INK, LIGHT_INK } from './ink/inkLimits';
import { piecesAlong } from './lines/piecesAlong';
import { inkAround } from './lines/surroundings';
import { coverOf, type TextLine, textLine } from './lines/textLine';
import { ramp, sum } from './measures';
import { finish } from './steps';
import { type Stroke, travelPt } from './stroke';
import type { Aim } from './swipe/aim';
import { bandsNear } from './swipe/bandsNear';
import { cutStrip } from './swipe/strip';
import { wordsUnder } from './swipe/wordsUnder';

const MIN_MERIT = 0.05;

const meritOf = (image: GreyImage, line: TextLine, aim: Aim) => {
  const filled = sum(line.pieces, (piece) =>
    piece.kind === 'mark'
      ? 0
      : widthOf(piece) * (piece.kind === 'cut' ? 0.6 : 1),
  );
  const miss = Math.abs(middleY(line) - aim.y) / aim.pt;
  return (
    ramp(
      filled / Math.max(widthOf(line), aim.right - aim.left - 12 * aim.pt),
      0.1,
      0.7,
    ) *
    Math.exp(-((miss / 7) ** 2)) *
    ramp(inkAround(image, line), 0.7, 0.2) *
    ramp(line.paper - line.ink, 10, 90) *
    ramp(line.size / aim.pt, 1, 7)
  );
};

/** The mask for the text under a swipe, or null where there is none. */
export const fitSwipe = (image: GreyImage, stroke: Stroke): Rect | null => {
  const travel = travelPt(image, stroke);
  const down = travel.y > travel.x;
  const [from, to] = [stroke.from, stroke.to].map(({ x, y }) =>
    down
      ? { x: y * image.height, y: x * image.width }
      : { x: x * image.width, y: y * image.height },
  ) as [Stroke['from'], Stroke['to']];
  const pt = image.width / stroke.ptPerImageWidth;
  const left = Math.min(from.x, to.x);
  const right = Math.max(from.x, to.x);
  const y = (from.y + to.y) / 2;
  const reach = 20 * pt + 0.02 * (right - left);
  const strip = cutStrip(
    image,
    {
      left: left - 30 * pt,
      right: right + 30 * pt,
      top: y - reach,
      bottom: y + reach,
    },
    down,
  );
  if (!strip) return null;
  const { source } = strip;
  const aim = {
    left: left - source.left,
    right: right - source.left,
    y: y - source.top,
    slope: (to.y - from.y) / (to.x - from.x),
    pt,
  };
  const cells = finish(summariseCells(strip));
  let best: TextLine | null = null;
  let bestMerit = MIN_MERIT;
  for (const polarity of [DARK_INK, LIGHT_INK] as const) {
    const blobs = finish(findBlobs(strip, cells, polarity));
    for (const band of bandsNear(blobs, aim, strip.height)) {
      const pieces = wordsUnder(
        piecesAlong(blobs, band, 0, strip.width),
        band,
        aim,
      );
      if (!pieces.length) continue;
      const line = textLine(pieces, band, polarity);
      const merit = meritOf(strip, line, aim);
      if (merit > bestMerit) [best, bestMerit] = [line, merit];
    }
    if (bestMerit > 0.6) break;
  }
  if (!best) return null;
  const cover = shift(coverOf(best), source.left, source.top);
  return toRect(down ? transpose(cover) : cover, image);
};
