import { enclose, grow, heightOf, transpose, widthOf } from '../box';
import type { Blob } from '../ink/blobs';
import { summariseCells } from '../ink/cells';
import { type InkLayer, inkLayer } from '../ink/inkLayer';
import type { Steps } from '../steps';
import { cutStrip, placeInImage } from '../strip';
import { type Candidate, candidatesAmong } from './candidates';
import { chainGlyphs } from './chains';
import { isGlyph } from './phrases';

const MIN_GLYPHS = 3;
/** Length over thickness. Anything shorter reads as well across. */
const MIN_LENGTH = 2.2;
/** Each costs a second look at its pixels, and art offers any number. */
const MAX_CHAINS = 10;
/** Labels seldom run down, so they must look more like text. */
const HANDICAP = 1.5;

/** Looks again, transposed, wherever loose blobs line up from top to bottom. */
export function* turnedCandidates(
  loose: Blob[],
  layer: InkLayer,
): Steps<Candidate[]> {
  const chains = yield* chainGlyphs(
    loose
      .map(transpose)
      .filter((box) => heightOf(box) > 5 && widthOf(box) < 3 * heightOf(box)),
  );
  const boxes = chains
    .filter((chain) => chain.length >= MIN_GLYPHS)
    .sort((a, b) => b.length - a.length)
    .map(enclose)
    .filter((box) => widthOf(box) > MIN_LENGTH * heightOf(box))
    .slice(0, MAX_CHAINS);
  const candidates: Candidate[] = [];
  for (const box of boxes) {
    const strip = cutStrip(
      layer.image,
      grow(box, 2 * heightOf(box), heightOf(box) / 2 + 6),
      true,
    );
    if (!strip) continue;
    const turned = yield* inkLayer(
      strip,
      yield* summariseCells(strip),
      layer.polarity,
    );
    const found = yield* candidatesAmong(
      turned.blobs.filter(isGlyph),
      turned,
      (inner) => placeInImage(strip, inner),
    );
    for (const candidate of found) {
      if (heightOf(candidate) < MIN_LENGTH * widthOf(candidate)) continue;
      candidates.push({ ...candidate, score: candidate.score - HANDICAP });
    }
  }
  return candidates;
}
