import { clamp } from '@/utils/clamp';
import { centreOf, type Point, type Rect, type Size } from './rect';

type Side = -1 | 0 | 1;

/** The sides of a box that a finger holds; neither holds the whole box. */
export interface Grip {
  x: Side;
  y: Side;
}

export const WHOLE_BOX: Grip = { x: 0, y: 0 };

/** Half of a handle's 44 pt target. */
const REACH_PT = 22;
/** The middle that always moves a box, however small the box is. */
const CORE_PT = 24;
const DOT_REACH_PT = 10;

/** Where the handles of a box on the stage go: clear of a tiny one. */
export const handleFrame = (box: Rect): Rect => {
  'worklet';
  const centre = centreOf(box);
  const w = Math.max(box.w, CORE_PT);
  const h = Math.max(box.h, CORE_PT);
  return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
};

const sideOf = (offset: number, length: number): Side => {
  'worklet';
  const core = Math.max(CORE_PT / 2, length / 4, length / 2 - REACH_PT);
  if (Math.abs(offset) <= core) return 0;
  return offset < 0 ? -1 : 1;
};

/** What a finger takes hold of, in stage points; null beside the box. */
const gripAt = (box: Rect, finger: Point): Grip | null => {
  'worklet';
  const frame = handleFrame(box);
  const centre = centreOf(frame);
  const dx = finger.x - centre.x;
  const dy = finger.y - centre.y;
  const pastX = Math.abs(dx) - frame.w / 2;
  const pastY = Math.abs(dy) - frame.h / 2;
  if (pastX > REACH_PT || pastY > REACH_PT) return null;
  if (Math.hypot(pastX, pastY) <= DOT_REACH_PT) {
    return { x: dx < 0 ? -1 : 1, y: dy < 0 ? -1 : 1 };
  }
  return { x: sideOf(dx, frame.w), y: sideOf(dy, frame.h) };
};

/**
 * A drag along an edge can't mean that edge. From inside the box it moves the
 * box; from outside it is a stroke, over the next line of text for one.
 */
export const gripForDrag = (
  box: Rect,
  start: Point,
  towards: Point,
): Grip | null => {
  'worklet';
  const grip = gripAt(box, start);
  if (!grip || (grip.x === 0) === (grip.y === 0)) return grip;
  const dx = Math.abs(towards.x - start.x);
  const dy = Math.abs(towards.y - start.y);
  const runsAlong = grip.x === 0 ? dx > 3 * dy : dy > 3 * dx;
  if (!runsAlong) return grip;
  const centre = centreOf(box);
  const isInside =
    Math.abs(start.x - centre.x) <= box.w / 2 &&
    Math.abs(start.y - centre.y) <= box.h / 2;
  return isInside ? WHOLE_BOX : null;
};

const dragSide = (
  start: number,
  length: number,
  side: Side,
  by: number,
  least: number,
): [number, number] => {
  'worklet';
  const end = start + length;
  const kept = Math.min(least, length);
  if (side > 0) return [start, clamp(length + by, kept, 1 - start)];
  const moved = side < 0 ? clamp(start + by, 0, end - kept) : start;
  return [moved, end - moved];
};

/** Moves or resizes a box within the picture; all in fractions of it. */
export const dragBox = (
  box: Rect,
  grip: Grip,
  by: Point,
  least: Size,
): Rect => {
  'worklet';
  if (grip.x === 0 && grip.y === 0) {
    return {
      x: clamp(box.x + by.x, 0, 1 - box.w),
      y: clamp(box.y + by.y, 0, 1 - box.h),
      w: box.w,
      h: box.h,
    };
  }
  const [x, w] = dragSide(box.x, box.w, grip.x, by.x, least.width);
  const [y, h] = dragSide(box.y, box.h, grip.y, by.y, least.height);
  return { x, y, w, h };
};

/** The point of a box that a grip places; along a free side, the finger's. */
export const heldPoint = (box: Rect, grip: Grip, finger: Point): Point => {
  'worklet';
  return {
    x: grip.x === 0 ? finger.x : box.x + (box.w * (grip.x + 1)) / 2,
    y: grip.y === 0 ? finger.y : box.y + (box.h * (grip.y + 1)) / 2,
  };
};
