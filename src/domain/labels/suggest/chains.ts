import { type Box, heightOf, overlapY } from '../box';
import { ratio } from '../measures';
import type { Steps } from '../steps';

/** Neighbours on a line: gap and overlap in units of their heights. */
const MAX_GAP = 0.7;
const MIN_OVERLAP = 0.55;
const MAX_HEIGHT_RATIO = 2.4;
const GLYPHS_PER_STEP = 32;

interface Chain<Glyph> {
  glyphs: Glyph[];
  /** The last few glyphs' running average, which follows a tilt. */
  tip: Box;
}

const fitOf = (tip: Box, glyph: Box): number => {
  const overlap = overlapY(tip, glyph);
  if (overlap <= 0) return 0;
  const low = Math.min(heightOf(tip), heightOf(glyph));
  const high = Math.max(heightOf(tip), heightOf(glyph));
  if (overlap < MIN_OVERLAP * low || ratio(low, high) > MAX_HEIGHT_RATIO)
    return 0;
  return glyph.left - tip.right > MAX_GAP * high ? 0 : overlap / high;
};

/** Strings glyphs of like size together, from left to right. */
export function* chainGlyphs<Glyph extends Box>(
  glyphs: readonly Glyph[],
): Steps<Glyph[][]> {
  const all: Glyph[][] = [];
  let open: Chain<Glyph>[] = [];
  const sorted = [...glyphs].sort((a, b) => a.left - b.left);
  for (const [index, glyph] of sorted.entries()) {
    if (index % GLYPHS_PER_STEP === 0) {
      open = open.filter(
        ({ tip }) => glyph.left - tip.right < 2 * heightOf(tip),
      );
      yield;
    }
    let best: Chain<Glyph> | null = null;
    let bestFit = 0;
    for (let at = 0; at < open.length; at++) {
      const chain = open[at] as Chain<Glyph>;
      if (chain.tip.top > glyph.bottom || chain.tip.bottom < glyph.top)
        continue;
      const fit = fitOf(chain.tip, glyph);
      if (fit > bestFit) {
        best = chain;
        bestFit = fit;
      }
    }
    if (best) {
      best.glyphs.push(glyph);
      best.tip.right = Math.max(best.tip.right, glyph.right);
      best.tip.top += (glyph.top - best.tip.top) / 3;
      best.tip.bottom += (glyph.bottom - best.tip.bottom) / 3;
    } else {
      const { left, top, right, bottom } = glyph;
      const chain = { glyphs: [glyph], tip: { left, top, right, bottom } };
      open.push(chain);
      all.push(chain.glyphs);
    }
  }
  return all;
}
