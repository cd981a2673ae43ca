import { middleY } from '../box';
import type { TextLine } from '../lines/textLine';
import { traitsOf } from '../lines/traits';
import { ramp } from '../measures';
import { type Aim, END_ERROR_PT } from './aim';

/** A line this far from the finger is a third as likely to be the one meant. */
const MISS_PT = 7;
/** One whose ends are this much farther off than usual is half as likely. */
const STRAY_PT = 20;

/** From 0 to 1. Lenient, as the finger has already said that text is here. */
const textLikeness = (line: TextLine, pt: number) => {
  const traits = traitsOf(line);
  return (
    ramp(traits.filled, 0.1, 0.6) *
    (1 - 0.4 * traits.cut) *
    ramp((traits.quiet + traits.busy) / 2, 0.75, 0.15) *
    ramp(traits.contrast, 10, 90) *
    ramp(traits.strokes, 0.3, 1.6) *
    ramp(traits.density, 0, 0.18) *
    ramp(traits.density, 0.9, 0.45) *
    ramp(traits.pen, 0, 0.05) *
    ramp(traits.size / pt, 1, 8) *
    ramp(traits.size / pt, 60, 14)
  );
};

/** From 0 to 1: how likely it is that a swipe meant this line. */
export const meritOf = (line: TextLine, aim: Aim): number => {
  const miss = Math.abs(middleY(line) - aim.y) / aim.pt;
  const strayAt = (end: 'left' | 'right') =>
    Math.max(0, Math.abs(line[end] - aim[end]) / aim.pt - END_ERROR_PT);
  const stray = strayAt('left') + strayAt('right');
  return (
    (textLikeness(line, aim.pt) * Math.exp(-((miss / MISS_PT) ** 2))) /
    (1 + stray / STRAY_PT)
  );
};
