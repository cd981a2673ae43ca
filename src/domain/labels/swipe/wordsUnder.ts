import type { Band } from '../lines/band';
import {
  couldBeLetter,
  letteringOf,
  matches,
  withEndLetters,
} from '../lines/lettering';
import type { Piece } from '../lines/piecesAlong';
import { ramp } from '../measures';
import { type Aim, END_ERROR_PT } from './aim';

// Gaps, in band heights.
const LETTER_GAP = 0.2;
const WORD_GAP = 0.4;
const LABEL_GAP = 1.1;
/** How much farther a mask goes to finish a word, in band heights. */
const WORD_PULL = 7;
/** And to reach the end of a label, which fingers fall short of. */
const LABEL_PULL_PT = 9;

/** Held against an end that is farther off than a finger's usual error. */
const STRAY_COST_PT = 8;
/** Doubtful pieces count only this far inside the swipe's ends. */
const SLACK_PT = 4;

interface Span {
  left: number;
  right: number;
}

/** Where to end near `target`: a near edge with a wide gap after it. */
const bestEnd = (spans: Span[], target: number, height: number, pt: number) => {
  const sorted = [...spans].sort((a, b) => a.left - b.left);
  let best = { x: target, cost: Infinity };
  let x = -Infinity;
  sorted.forEach((span, index) => {
    x = Math.max(x, span.right);
    const gap = ((sorted[index + 1]?.left ?? Infinity) - x) / height;
    if (gap < 0) return;
    const cost =
      Math.abs(x - target) +
      STRAY_COST_PT *
        pt *
        ramp(Math.abs(x - target) / pt, END_ERROR_PT, 2 * END_ERROR_PT) -
      WORD_PULL * height * ramp(gap, LETTER_GAP, WORD_GAP) -
      LABEL_PULL_PT * pt * ramp(gap, WORD_GAP, LABEL_GAP);
    if (cost < best.cost) best = { x, cost };
  });
  return best.x;
};

const mirror = ({ left, right }: Span): Span => ({
  left: -right,
  right: -left,
});

/** The pieces of the whole words that a swipe ran over. */
export const wordsUnder = (found: Piece[], band: Band, aim: Aim): Piece[] => {
  const height = band.bottom - band.top;
  const middle = (aim.left + aim.right) / 2;
  const under = found.filter(
    (piece) =>
      piece.kind !== 'mark' && piece.right > aim.left && piece.left < aim.right,
  );
  if (!under.length) return [];
  const whole = under.filter((piece) => piece.kind === 'glyph');
  const lettering = letteringOf(whole.length ? whole : under);
  const possible = found.filter((piece) =>
    couldBeLetter(piece, lettering, band),
  );
  const slack = SLACK_PT * aim.pt;
  const pieces = possible.filter(
    (piece) =>
      matches(piece, lettering, band) ||
      (piece.right > Math.min(middle, aim.left + slack) &&
        piece.left < Math.max(middle, aim.right - slack)),
  );
  const right = bestEnd(
    pieces.filter((piece) => piece.right > middle),
    aim.right,
    height,
    aim.pt,
  );
  const left = -bestEnd(
    pieces.filter((piece) => piece.left < middle).map(mirror),
    -aim.left,
    height,
    aim.pt,
  );
  const words = pieces.filter(
    (piece) => piece.left >= left && piece.right <= right,
  );
  return words.length ? withEndLetters(words, possible, band) : [];
};
