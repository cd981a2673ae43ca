import type { GreyImage } from '../greyImage';
import type { Steps } from '../steps';
import { type Blob, BlobBuilder } from './blobs';
import { CELL, type Cells } from './cells';
import { type InkLimits, inkLimits, type Polarity } from './inkLimits';

/** The columns of the cells that hold ink, in the row starting at `first`. */
const inkedColumns = ({ columns, limit }: InkLimits, first: number) => {
  const inked: number[] = [];
  for (let column = 0; column < columns; column++) {
    if (limit[first + column]) inked.push(column);
  }
  return inked;
};

const scanRow = (
  { width, pixels }: GreyImage,
  limits: InkLimits,
  polarity: Polarity,
  y: number,
  inked: readonly number[],
  builder: BlobBuilder,
) => {
  const row = y * width;
  const firstCell = Math.floor(y / CELL) * limits.columns;
  let left = -1;
  let right = -1;
  let ink = 255;
  let paper = 0;
  builder.startRow();
  for (let index = 0; index < inked.length; index++) {
    const column = inked[index] as number;
    const limit = limits.limit[firstCell + column] as number;
    for (let x = column * CELL, end = x + CELL; x < end; x++) {
      const value = (pixels[row + x] as number) ^ polarity;
      if (value >= limit) continue;
      if (x !== right) {
        if (left >= 0) builder.add(y, left, right, ink, paper);
        left = x;
        ink = 255;
        paper = limits.paper[firstCell + column] as number;
      }
      right = x + 1;
      if (value < ink) ink = value;
    }
  }
  if (left >= 0) builder.add(y, left, right, ink, paper);
};

/** Every mark that is darker (or lighter) than its surroundings. */
export function* findBlobs(
  image: GreyImage,
  cells: Cells,
  polarity: Polarity,
): Steps<Blob[]> {
  const limits = yield* inkLimits(cells, polarity);
  const builder = new BlobBuilder();
  for (let row = 0; row < cells.darkest.height; row++) {
    const inked = inkedColumns(limits, row * limits.columns);
    for (let y = row * CELL; y < (row + 1) * CELL; y++) {
      scanRow(image, limits, polarity, y, inked, builder);
    }
    yield;
  }
  return yield* builder.blobs();
}
