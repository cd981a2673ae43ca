import type { Traits } from '../lines/traits';
import { ramp } from '../measures';

/** A trait earns nothing at `from` and all its points at `to`. */
type Sign = readonly [
  trait: keyof Traits,
  from: number,
  to: number,
  points: number,
];

const SIGNS_OF_TEXT: readonly Sign[] = [
  ['length', 0.8, 3, 3],
  // Small thin print falls apart into plain strokes, but art is never this long.
  ['length', 6, 16, 2],
  ['letters', 1, 4, 1.3],
  ['crossings', 1, 1.5, 1.1],
];

const SIGNS_OF_ART: readonly Sign[] = [
  ['quiet', 0.03, 0.25, 4],
  ['busy', 0.05, 0.4, 3],
  ['contrast', 110, 30, 3],
  ['strokes', 1.1, 0.4, 4],
  ['density', 0.55, 0.8, 4],
  ['density', 0.17, 0.07, 3],
  ['ragged', 0.04, 0.25, 3],
  ['penSpread', 0.12, 0.4, 3],
  ['toneSpread', 0.08, 0.3, 3],
  ['cut', 0, 1, 2],
  ['size', 10, 5, 2.3],
  ['filled', 0.7, 0.3, 3],
  ['winding', 1.3, 1, 2],
];

const pointsFor = (signs: readonly Sign[], traits: Traits) =>
  signs.reduce(
    (total, [trait, from, to, points]) =>
      total + points * ramp(traits[trait], from, to),
    0,
  );

/** About 5 for a clean word, 1 for a lone letter and below 0 for art. */
export const textScore = (traits: Traits): number =>
  pointsFor(SIGNS_OF_TEXT, traits) - pointsFor(SIGNS_OF_ART, traits);
