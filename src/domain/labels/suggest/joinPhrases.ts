import { type Box, grow, heightOf, middleY, overlapY, widthOf } from '../box';
import { BoxGrid } from '../boxGrid';
import { boxAlong } from '../lines/band';
import { toneGap } from '../lines/lettering';
import { sizeOf, type TextLine, textLine } from '../lines/textLine';
import { ratio } from '../measures';
import type { Steps } from '../steps';
import { bandOf } from './phrases';

const MAX_SIZE_RATIO = 2.5;
const MAX_TONE_GAP = 0.6;
const MIN_OVERLAP = 0.5;
/** Spaces in justified text line up by chance, but seldom this often. */
const LINES_IN_COLUMN = 3;
// In text sizes.
const WIDEST_SPACE = 1.2;
const NARROWEST_GUTTER = 0.9;
const COLUMN_REACH = 4.5;
const COLUMN_TOLERANCE = 0.25;
/** The number of a list item belongs to its text, although those line up. */
const LIST_NUMBER = 1.1;
const SHORTEST_RULE = 1.5;

const startsColumn = (line: TextLine, grid: BoxGrid<TextLine>) => {
  const size = sizeOf(line);
  const start = {
    left: line.left,
    right: line.left,
    top: line.top,
    bottom: line.bottom,
  };
  const aligned = grid
    .touching(grow(start, size, COLUMN_REACH * size))
    .filter(
      (other) =>
        other !== line &&
        Math.abs(other.left - line.left) < COLUMN_TOLERANCE * size,
    );
  return aligned.length >= LINES_IN_COLUMN;
};

const hasRule = (line: TextLine, gap: Box) => {
  const y = Math.round(middleY(gap));
  return line.layer.grid
    .touching(gap)
    .some(
      (blob) =>
        heightOf(blob) > SHORTEST_RULE * heightOf(gap) &&
        blob.runs.some(
          (run) =>
            run.y === y && run.left >= gap.left && run.right <= gap.right,
        ),
    );
};

const continues = (line: TextLine, next: TextLine, grid: BoxGrid<TextLine>) => {
  if (next.right <= line.right || next.left <= line.left) return false;
  const size = Math.max(sizeOf(line), sizeOf(next));
  const gap = (next.left - line.right) / size;
  const end = boxAlong(line.body, line.right, line.right, 0);
  const start = boxAlong(next.body, next.left, next.left, 0);
  const isGutter = () =>
    gap > NARROWEST_GUTTER &&
    widthOf(line) > LIST_NUMBER * size &&
    startsColumn(next, grid);
  return (
    gap <= WIDEST_SPACE &&
    overlapY(end, start) >=
      MIN_OVERLAP * Math.min(heightOf(end), heightOf(start)) &&
    ratio(sizeOf(line), sizeOf(next)) <= MAX_SIZE_RATIO &&
    toneGap(line, next) <= MAX_TONE_GAP &&
    !hasRule(line, { ...end, right: next.left }) &&
    !isGutter()
  );
};

/** Joins phrases across wide spaces, but not across a rule or a gutter. */
export function* joinPhrases(phrases: TextLine[]): Steps<TextLine[]> {
  const grid = new BoxGrid(phrases);
  const taken = new Set<TextLine>();
  const byLeft = (a: Box, b: Box) => a.left - b.left;
  const after = (last: TextLine) =>
    grid
      .touching({
        left: last.right - 1,
        right: last.right + MAX_SIZE_RATIO * WIDEST_SPACE * sizeOf(last),
        top: last.top,
        bottom: last.bottom,
      })
      .sort(byLeft)
      .find((next) => !taken.has(next) && continues(last, next, grid));
  const lines: TextLine[] = [];
  for (const first of [...phrases].sort(byLeft)) {
    if (taken.has(first)) continue;
    const pieces = [...first.pieces];
    let last = first;
    for (let next = after(last); next; next = after(last)) {
      const { right } = last;
      pieces.push(...next.pieces.filter((piece) => piece.right > right));
      taken.add(next);
      last = next;
    }
    const glyphs = pieces.filter((piece) => piece.kind !== 'mark');
    lines.push(
      last === first ? first : textLine(first.layer, pieces, bandOf(glyphs)),
    );
    yield;
  }
  return lines;
}
