import type { Box } from '../box';
import type { GreyImage } from '../greyImage';
import { summariseCells } from '../ink/cells';
import { inkLayer } from '../ink/inkLayer';
import { POLARITIES } from '../ink/inkLimits';
import { bandHeight, boxAlong } from '../lines/band';
import { coverOf } from '../lines/cover';
import { piecesAlong } from '../lines/piecesAlong';
import { type TextLine, textLine } from '../lines/textLine';
import { finish } from '../steps';
import { type Aim, END_ERROR_PT } from './aim';
import { bandsNear } from './bandsNear';
import { meritOf } from './merit';
import { wordsUnder } from './wordsUnder';

const MIN_MERIT = 0.03;
/** A line this good ends the search. */
export const CONVINCING_MERIT = 0.55;
const OVERHANG_PT = 2;

interface Found {
  line: TextLine;
  merit: number;
}

export const lineUnder = (image: GreyImage, aim: Aim): Found | null => {
  const cells = finish(summariseCells(image));
  let best: Found | null = null;
  for (const polarity of POLARITIES) {
    const layer = finish(inkLayer(image, cells, polarity));
    for (const band of bandsNear(layer, aim)) {
      const words = wordsUnder(
        piecesAlong(layer, band, 0, image.width),
        band,
        aim,
      );
      if (!words.length) continue;
      const line = textLine(layer, words, band);
      const merit = meritOf(line, aim);
      if (merit > (best?.merit ?? MIN_MERIT)) best = { line, merit };
      if (merit > CONVINCING_MERIT) return best;
    }
  }
  return best;
};

/** Where letters are lost in art, the mask goes as far as the finger did. */
export const coverAlong = (line: TextLine, aim: Aim): Box => {
  const hidesMore = (left: number, right: number) =>
    right - left > (END_ERROR_PT + 1) * aim.pt &&
    line.layer.grid
      .touching(boxAlong(line.band, left, right, 0))
      .some(
        ({ runs }) =>
          runs.filter(
            (run) =>
              run.right > left &&
              run.left < right &&
              run.y > line.top &&
              run.y < line.bottom,
          ).length >
          1 * bandHeight(line.band),
      );
  const cover = coverOf(line);
  const overhang = OVERHANG_PT * aim.pt;
  if (hidesMore(aim.left, line.left))
    cover.left = Math.min(cover.left, aim.left - overhang);
  if (hidesMore(line.right, aim.right))
    cover.right = Math.max(cover.right, aim.right + overhang);
  return cover;
};
