import { BoxGrid } from '../boxGrid';
import type { GreyImage } from '../greyImage';
import type { Steps } from '../steps';
import type { Blob } from './blobs';
import { CELL, type Cells } from './cells';
import { findBlobs } from './findBlobs';
import type { Polarity } from './inkLimits';

/** All of an image's dark ink, or all of its light ink. */
export interface InkLayer {
  image: GreyImage;
  polarity: Polarity;
  blobs: Blob[];
  grid: BoxGrid<Blob>;
}

/** Such a blob may go on above or below, out of sight. */
export const touchesEdge = (blob: Blob, layer: InkLayer): boolean =>
  blob.top === 0 || blob.bottom > layer.image.height - CELL;

const BLOBS_PER_STEP = 256;
/** Anything smaller is noise. */
const MIN_AREA = 2;

export function* inkLayer(
  image: GreyImage,
  cells: Cells,
  polarity: Polarity,
): Steps<InkLayer> {
  const blobs = (yield* findBlobs(image, cells, polarity)).filter(
    (blob) => blob.area >= MIN_AREA,
  );
  const grid = new BoxGrid<Blob>();
  for (let index = 0; index < blobs.length; index++) {
    grid.add(blobs[index] as Blob);
    if (index % BLOBS_PER_STEP === 0) yield;
  }
  return { image, polarity, blobs, grid };
}
