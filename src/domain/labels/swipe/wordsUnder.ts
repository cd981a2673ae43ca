import type { Band } from '../lines/band';
import type { Piece } from '../lines/piecesAlong';
import { ramp } from '../measures';
import type { Aim } from './aim';

// Gaps, in band heights.
const LETTER_GAP = 0.2;
const WORD_GAP = 0.4;
const LABEL_GAP = 1.1;
/** How much farther a mask goes to finish a word, in band heights. */
const WORD_PULL = 7;
/** And to reach the end of a label, which fingers fall short of. */
const LABEL_PULL_PT = 9;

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
      Math.abs(x - target) -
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
export const wordsUnder = (pieces: Piece[], band: Band, aim: Aim): Piece[] => {
  const height = band.bottom - band.top;
  const middle = (aim.left + aim.right) / 2;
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
  return pieces.filter((piece) => piece.left >= left && piece.right <= right);
};
