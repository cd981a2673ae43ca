import { type Markup, rectsOf } from './draft';
import {
  centreOf,
  intersection,
  type Point,
  type Rect,
  type Size,
  shareUnder,
  WHOLE_IMAGE,
} from './rect';

/** Names one box: a part of a mask or, without a mask, one of the covers. */
export interface BoxRef {
  maskId: string | null;
  part: number;
}

export interface Box extends BoxRef {
  /** What the crop leaves of it. */
  rect: Rect;
}

// A thumb can't hit a thin mask exactly.
const TAP_REACH_PT = 14;
const MASKED_SHARE = 0.5;

const isSameBox = (a: BoxRef, b: BoxRef | null): boolean =>
  a.maskId === b?.maskId && a.part === b.part;

/** The boxes that show, masks before covers. */
export const listBoxes = ({ masks, covers, crop }: Markup): Box[] => {
  const boxesOf = (maskId: string | null, rects: Rect[]): Box[] =>
    rects.flatMap((whole, part) => {
      const rect = crop ? intersection(whole, crop) : whole;
      return rect ? [{ maskId, part, rect }] : [];
    });
  return [
    ...masks.flatMap((mask) => boxesOf(mask.id, rectsOf(mask))),
    ...boxesOf(null, covers),
  ];
};

export const findBox = (markup: Markup, ref: BoxRef | null): Box | undefined =>
  ref ? listBoxes(markup).find((box) => isSameBox(box, ref)) : undefined;

/** The box `step` places on from `current`, wrapping round. */
export const boxAfter = (
  boxes: readonly Box[],
  current: BoxRef | null,
  step: 1 | -1 = 1,
): Box | undefined => {
  const index = boxes.findIndex((box) => isSameBox(box, current));
  if (index < 0) return boxes.at(step > 0 ? 0 : -1);
  return boxes.at((index + step) % boxes.length);
};

const distanceTo = (rect: Rect, point: Point, shown: Size): number => {
  const centre = centreOf(rect);
  return Math.hypot(
    Math.max(0, Math.abs(point.x - centre.x) - rect.w / 2) * shown.width,
    Math.max(0, Math.abs(point.y - centre.y) - rect.h / 2) * shown.height,
  );
};

/**
 * What a tap means: all under it, smallest first, or else the nearest within
 * reach. `shown` is the whole image's size on screen.
 */
export const underTap = <Target extends { rect: Rect }>(
  targets: readonly Target[],
  point: Point,
  shown: Size,
): Target[] => {
  const near = targets
    .map((target) => ({ target, gap: distanceTo(target.rect, point, shown) }))
    .filter(({ gap }) => gap <= TAP_REACH_PT)
    .sort(
      ({ gap, target: a }, { gap: otherGap, target: b }) =>
        gap - otherGap || a.rect.w * a.rect.h - b.rect.w * b.rect.h,
    );
  return near
    .filter(({ gap }, index) => gap === 0 || index === 0)
    .map(({ target }) => target);
};

/** The other mask that is closest to `box`, on an image of `size`. */
export const nearestMask = (
  markup: Markup,
  box: Box,
  size: Size,
): Box | undefined => {
  const gap = ({ rect }: Box): number =>
    distanceTo(rect, centreOf(box.rect), size);
  return listBoxes(markup)
    .filter(({ maskId }) => maskId !== null && maskId !== box.maskId)
    .sort((a, b) => gap(a) - gap(b))[0];
};

/** Those of `labels` that are in the crop and not yet under a box. */
export const openLabels = (labels: readonly Rect[], markup: Markup): Rect[] => {
  const boxes = listBoxes(markup);
  const hiddenShare = (label: Rect): number =>
    boxes.reduce((sum, { rect }) => sum + shareUnder(label, rect), 0);
  return labels.filter(
    (label) =>
      shareUnder(label, markup.crop ?? WHOLE_IMAGE) > MASKED_SHARE &&
      hiddenShare(label) < MASKED_SHARE &&
      !boxes.some(({ rect }) => shareUnder(rect, label) > MASKED_SHARE),
  );
};
