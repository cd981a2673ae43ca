import type { Box } from '../box';
import type { Blob } from '../ink/blobs';
import type { Band } from './band';

// All in band heights.
/** A letter's stem or bowl spans this much; a line passing by does not. */
const LETTER_SPAN = 0.5;
/** Ink that runs on this far above or below the band is a rule or a drawing. */
const RULE_REACH = 0.9;
/** As far as an ascender or descender goes. */
const LETTER_REACH = 0.5;
/** The arch of an n and the bar of a T are thin for about this long. */
const THIN_STRETCH = 0.9;

interface Column {
  top: number;
  bottom: number;
  first: number;
  last: number;
  above: number;
  below: number;
}

const measureColumns = (
  blob: Blob,
  band: Band,
  left: number,
  right: number,
): (Column | undefined)[] => {
  const height = band.bottom - band.top;
  const reach = RULE_REACH * height;
  const near = LETTER_REACH * height;
  const columns = new Array<Column | undefined>(right - left);
  const drops = [band.slope * left, band.slope * right];
  const minY = band.top - reach + Math.min(...drops);
  const maxY = band.bottom + reach + Math.max(...drops);
  for (const run of blob.runs) {
    const { y } = run;
    if (y < minY || y >= maxY) continue;
    const end = Math.min(run.right, right);
    for (let x = Math.max(run.left, left); x < end; x++) {
      const depth = y + 0.5 - band.slope * x - band.top;
      if (depth < -reach || depth > height + reach) continue;
      const column = columns[x - left] ?? {
        top: Infinity,
        bottom: -Infinity,
        first: Infinity,
        last: -Infinity,
        above: 0,
        below: 0,
      };
      columns[x - left] = column;
      if (depth < 0) column.above++;
      else if (depth > height) column.below++;
      else {
        if (y < column.first) column.first = y;
        if (y > column.last) column.last = y;
      }
      if (depth < -near || depth > height + near) continue;
      if (y < column.top) column.top = y;
      if (y >= column.bottom) column.bottom = y + 1;
    }
  }
  return columns;
};

/** Cuts the letters out of a blob in which they touch a line or a drawing. */
export const letterColumns = (blob: Blob, band: Band, within: Box): Box[] => {
  const left = Math.max(blob.left, Math.floor(within.left));
  const right = Math.min(blob.right, Math.ceil(within.right));
  if (right <= left) return [];
  const height = band.bottom - band.top;
  const ruleLength = RULE_REACH * height - 1;
  const letters: Box[] = [];
  measureColumns(blob, band, left, right).forEach((column, offset) => {
    if (!column || column.last + 1 - column.first < LETTER_SPAN * height)
      return;
    if (Math.max(column.above, column.below) >= ruleLength) return;
    const x = left + offset;
    const letter = letters.at(-1);
    if (letter && x - letter.right <= THIN_STRETCH * height) {
      letter.right = x + 1;
      letter.top = Math.min(letter.top, column.top);
      letter.bottom = Math.max(letter.bottom, column.bottom);
    } else {
      const { top, bottom } = column;
      letters.push({ left: x, right: x + 1, top, bottom });
    }
  });
  return letters;
};
