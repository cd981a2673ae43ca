import type { Box } from '../box';
import type { Blob } from '../ink/blobs';
import type { InkLayer } from '../ink/inkLayer';
import { isFrame } from '../lines/piecesAlong';
import type { TextLine } from '../lines/textLine';
import { traitsOf } from '../lines/traits';
import type { Steps } from '../steps';
import { chainGlyphs } from './chains';
import { joinPhrases } from './joinPhrases';
import { phraseFrom } from './phrases';
import { textScore } from './textScore';

/** A possible label. Its box is its ink in the whole image. */
export interface Candidate extends Box {
  line: TextLine;
  score: number;
  /** Takes a box from the line's own layer into the whole image. */
  place: (box: Box) => Box;
}

/** From this score on, a line needs no support from others like it. */
export const SURE_SCORE = 3;
/** A poor phrase may still be a short word within a good line. */
const MIN_PHRASE_SCORE = -4;
/** Part of a line is suggested only if what it was joined to spoils it. */
const PART_HANDICAP = 2.5;

export function* candidatesAmong(
  glyphs: Blob[],
  layer: InkLayer,
  place: Candidate['place'] = (box) => box,
): Steps<Candidate[]> {
  const chains = yield* chainGlyphs(glyphs);
  const used = new Set<Blob>();
  const scores = new Map<TextLine, number>();
  for (const chain of chains.sort((a, b) => b.length - a.length)) {
    const unused = chain.filter(
      (glyph) => !used.has(glyph) && !isFrame(glyph, layer),
    );
    const phrase = unused.length ? phraseFrom(layer, unused) : null;
    yield;
    if (!phrase) continue;
    const score = textScore(traitsOf(phrase));
    if (score < MIN_PHRASE_SCORE) continue;
    scores.set(phrase, score);
    for (const piece of phrase.pieces) used.add(piece.source);
  }
  const candidates: Candidate[] = [];
  const whole = new Set(yield* joinPhrases([...scores.keys()]));
  for (const line of new Set([...whole, ...scores.keys()])) {
    const { left, top, right, bottom } = place(line);
    const own = scores.get(line) ?? textScore(traitsOf(line));
    const score = whole.has(line) ? own : own - PART_HANDICAP;
    candidates.push({ left, top, right, bottom, line, score, place });
    yield;
  }
  return candidates;
}
