import { heightOf, widthOf } from '../box';
import type { Blob } from '../ink/blobs';
import { type InkLayer, touchesEdge } from '../ink/inkLayer';
import {
  type Band,
  bandHeight,
  bandThrough,
  levelBottom,
  levelTop,
  MIN_BAND_PX,
} from '../lines/band';
import { isFrame } from '../lines/piecesAlong';
import { ratio, sum } from '../measures';
import type { Aim } from './aim';

const MAX_SLOPE = 0.125;
const MAX_TILTS = 12;
/** A row profile must be this much sharper per unit of slope to win. */
const TILT_COST = 1.2;
const MAX_BANDS = 3;
const REACH_PT = 11;
/** Rows belong to a peak while they have this share of its crossings. */
const PEAK_SHARE = 0.3;

/** Ink that runs out of the strip is more often art than text. */
const TANGLED_WEIGHT = 0.4;
/** Whole glyphs set the band once they span this much of the swipe. */
const MIN_GLYPH_SHARE = 0.3;
/** When glyphs and profile disagree this much on its height, try both. */
const RIVAL_RATIO = 1.1;

interface Crossing {
  x: number;
  y: number;
  weight: number;
}

const crossingsUnder = (
  blobs: readonly Blob[],
  aim: Aim,
  isLoose: (blob: Blob) => boolean,
): Crossing[] => {
  const middle = (aim.left + aim.right) / 2;
  const crossings: Crossing[] = [];
  for (const blob of blobs) {
    const weight =
      (blob.paper - blob.ink) * (isLoose(blob) ? 1 : TANGLED_WEIGHT);
    for (const { y, left, right } of blob.runs) {
      if (right < aim.left || left > aim.right) continue;
      crossings.push({ x: (left + right) / 2 - middle, y, weight });
    }
  }
  return crossings;
};

/** A word crosses a row many times, and a leader line once. */
const rowProfile = (crossings: Crossing[], slope: number, rows: number) => {
  const profile = new Float32Array(rows);
  for (let index = 0; index < crossings.length; index++) {
    const { x, y, weight } = crossings[index] as Crossing;
    const row = (y + 0.5 - slope * x) | 0;
    if (row >= 0 && row < rows)
      profile[row] = (profile[row] as number) + weight;
  }
  return profile;
};

const sharpestSlope = (crossings: Crossing[], aim: Aim, rows: number) => {
  const step = Math.max(3 / (aim.right - aim.left), MAX_SLOPE / MAX_TILTS);
  const tilts = Math.floor(MAX_SLOPE / step);
  let best = { slope: 0, sharpness: 0 };
  for (let tilt = -tilts; tilt <= tilts; tilt++) {
    const slope = tilt * step;
    if (tilt && Math.abs(slope - aim.slope) > MAX_SLOPE) continue;
    const sharpness =
      rowProfile(crossings, slope, rows).reduce((all, n) => all + n * n, 0) *
      (1 - TILT_COST * Math.abs(slope));
    if (sharpness > best.sharpness) best = { slope, sharpness };
  }
  return best.slope;
};

/** Takes the highest peak near the finger out of a profile. */
const takePeak = (profile: Float32Array, aim: Aim) => {
  const reach = REACH_PT * aim.pt;
  let peak = { row: 0, value: 0 };
  profile.forEach((count, row) => {
    const value = count * (1 - ((row - aim.y) / reach) ** 2);
    if (value > peak.value) peak = { row, value };
  });
  if (!peak.value) return null;
  const floor = PEAK_SHARE * (profile[peak.row] as number);
  let top = peak.row;
  let bottom = peak.row + 1;
  while ((profile[top - 1] ?? 0) > floor) top--;
  while ((profile[bottom] ?? 0) > floor) bottom++;
  return { top, bottom };
};

const sitsOn = (blob: Blob, band: Band) => {
  const middle = (band.top + band.bottom) / 2;
  const height = heightOf(blob) / bandHeight(band);
  return (
    levelTop(blob, band.slope) < middle &&
    levelBottom(blob, band.slope) > middle &&
    height > 0.4 &&
    height < 3
  );
};

/** The few strips under a swipe where a line of text may lie. */
export const bandsNear = (layer: InkLayer, aim: Aim): Band[] => {
  const rows = layer.image.height;
  const blobs = layer.blobs.filter(
    (blob) => blob.right > aim.left && blob.left < aim.right,
  );
  const isLoose = (blob: Blob) => !touchesEdge(blob, layer);
  const crossings = crossingsUnder(blobs, aim, isLoose);
  const slope = sharpestSlope(crossings, aim, rows);
  const raw = rowProfile(crossings, slope, rows);
  const profile = raw.map(
    (count, row) => 2 * count + (raw[row - 1] ?? 0) + (raw[row + 1] ?? 0),
  );
  const drop = (slope * (aim.left + aim.right)) / 2;
  const bands: Band[] = [];
  for (let count = 0; count < MAX_BANDS; count++) {
    const peak = takePeak(profile, aim);
    if (!peak) break;
    const rough = { top: peak.top - drop, bottom: peak.bottom - drop, slope };
    const glyphs = blobs.filter(
      (blob) => isLoose(blob) && sitsOn(blob, rough) && !isFrame(blob, layer),
    );
    const band =
      sum(glyphs, widthOf) > MIN_GLYPH_SHARE * (aim.right - aim.left)
        ? bandThrough(glyphs, slope)
        : rough;
    bands.push(band);
    const differ = ratio(bandHeight(band), bandHeight(rough)) > RIVAL_RATIO;
    if (differ && bandHeight(rough) > MIN_BAND_PX) bands.push(rough);
    profile.fill(0, Math.max(0, peak.top - 2), peak.bottom + 2);
  }
  return bands;
};
