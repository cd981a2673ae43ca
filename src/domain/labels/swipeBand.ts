import { type Rect, rectBetween, type Size } from '@/domain/masks/rect';
import { type Stroke, shownSize, travelPt } from './stroke';

/** Hides a label of readable size although the finger ran a little off it. */
const THICKNESS_PT = 18;
/** Fingers tend to start late and stop early. */
const OVERHANG_PT = 6;

/** The plain band along a swipe. It may reach past the image's edges. */
export const swipeBand = (size: Size, stroke: Stroke): Rect => {
  'worklet';
  const shown = shownSize(size, stroke);
  const travel = travelPt(size, stroke);
  const across = travel.x >= travel.y;
  const w = (across ? travel.x + 2 * OVERHANG_PT : THICKNESS_PT) / shown.width;
  const h = (across ? THICKNESS_PT : travel.y + 2 * OVERHANG_PT) / shown.height;
  const drawn = rectBetween(stroke.from, stroke.to);
  return {
    x: drawn.x + (drawn.w - w) / 2,
    y: drawn.y + (drawn.h - h) / 2,
    w,
    h,
  };
};
