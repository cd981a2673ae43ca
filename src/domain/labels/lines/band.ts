import { type Box, middleX, widthOf } from '../box';
import { weightedMedian } from '../measures';

/** The sloping strip that a line's ordinary letters fill, measured at x = 0. */
export interface Band {
  top: number;
  bottom: number;
  slope: number;
}

/** Where a box's top would be at x = 0, were it slid along the slope. */
export const levelTop = (box: Box, slope: number): number =>
  box.top - slope * middleX(box) + (Math.abs(slope) * widthOf(box)) / 2;

export const levelBottom = (box: Box, slope: number): number =>
  box.bottom - slope * middleX(box) - (Math.abs(slope) * widthOf(box)) / 2;

const MIN_BAND_PX = 4;

export const bandThrough = (glyphs: readonly Box[], slope: number): Band => {
  const top = weightedMedian(glyphs, (box) => levelTop(box, slope), widthOf);
  const bottom = -weightedMedian(
    glyphs,
    (box) => -levelBottom(box, slope),
    widthOf,
  );
  return { top: Math.min(top, bottom - MIN_BAND_PX), bottom, slope };
};
