import type { Point, Rect } from '@/domain/masks/rect';
import { toRect } from './box';
import type { GreyImage } from './greyImage';
import { cutStrip, placeInImage } from './strip';
import { type Stroke, travelPt } from './stroke';
import { coverAlong, lineUnder } from './swipe/lineUnder';

/** Room to finish a word at either end. */
const BEYOND_ENDS_PT = 30;
/** Room on either side for a heading, with more for a long line's tilt. */
const BESIDE_PT = 18;
const TILT_ALLOWANCE = 0.02;

/** The mask for the text under a swipe, or null where there is none. */
export const fitSwipe = (image: GreyImage, stroke: Stroke): Rect | null => {
  const travel = travelPt(image, stroke);
  const down = travel.y > travel.x;
  const inPixels = ({ x, y }: Point) =>
    down
      ? { x: y * image.height, y: x * image.width }
      : { x: x * image.width, y: y * image.height };
  const from = inPixels(stroke.from);
  const to = inPixels(stroke.to);
  const pt = image.width / stroke.ptPerImageWidth;
  const left = Math.min(from.x, to.x);
  const right = Math.max(from.x, to.x);
  const y = (from.y + to.y) / 2;
  const beside = BESIDE_PT * pt + TILT_ALLOWANCE * (right - left);
  const beyond = BEYOND_ENDS_PT * pt;
  const strip = cutStrip(
    image,
    {
      left: left - beyond,
      top: y - beside,
      right: right + beyond,
      bottom: y + beside,
    },
    down,
  );
  if (!strip) return null;
  const aim = {
    left: left - strip.source.left,
    right: right - strip.source.left,
    y: y - strip.source.top,
    slope: (to.y - from.y) / (to.x - from.x),
    pt,
  };
  const line = lineUnder(strip, aim);
  return line && toRect(placeInImage(strip, coverAlong(line, aim)), image);
};
