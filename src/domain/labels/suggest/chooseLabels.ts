import { areaOf, type Box, middleY, sharedArea, widthOf } from '../box';
import { BoxGrid } from '../boxGrid';
import { toneGap } from '../lines/lettering';
import { sizeOf, type TextLine } from '../lines/textLine';
import { ratio } from '../measures';
import type { Steps } from '../steps';
import { type Candidate, SURE_SCORE } from './candidates';

const ACCEPTED_SCORE = 1.5;
/** A lone letter is told from a shape by being printed like the sure labels. */
const LIKENESS_POINTS = 1.5;
const ALIKE = { size: 1.5, pen: 1.3, tone: 0.2 };
const MAX_SHARED_AREA = 0.6;

const printedAlike = (a: TextLine, b: TextLine) =>
  a !== b &&
  a.layer.polarity === b.layer.polarity &&
  ratio(sizeOf(a), sizeOf(b)) < ALIKE.size &&
  ratio(a.pen, b.pen) < ALIKE.pen &&
  toneGap(a, b) < ALIKE.tone;

export const clashes = (box: Box, others: BoxGrid<Candidate>): boolean =>
  others
    .touching(box)
    .some(
      (other) =>
        sharedArea(other, box) >
        MAX_SHARED_AREA * Math.min(areaOf(other), areaOf(box)),
    );

/** Of overlapping candidates, a whole line beats an equally good part of it. */
const rankOf = ({ score, line }: Candidate) =>
  score + Math.log(widthOf(line) / sizeOf(line));

export function* chooseLabels(candidates: Candidate[]): Steps<Candidate[]> {
  const sure = candidates.filter(({ score }) => score >= SURE_SCORE);
  const grid = new BoxGrid<Candidate>();
  const chosen: Candidate[] = [];
  for (const candidate of [...candidates].sort(
    (a, b) => rankOf(b) - rankOf(a),
  )) {
    const { score, line } = candidate;
    const isText =
      score >= ACCEPTED_SCORE ||
      (score + LIKENESS_POINTS >= ACCEPTED_SCORE &&
        sure.some((other) => printedAlike(other.line, line)));
    if (isText && !clashes(candidate, grid)) {
      grid.add(candidate);
      chosen.push(candidate);
    }
    yield;
  }
  return chosen;
}

/** Rows from top to bottom, each from left to right. */
export const inReadingOrder = <Item extends Box>(boxes: Item[]): Item[] => {
  const rows: Item[][] = [];
  for (const box of [...boxes].sort((a, b) => middleY(a) - middleY(b))) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && middleY(box) < first.bottom && box.top < middleY(first))
      row.push(box);
    else rows.push([box]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.left - b.left));
};
