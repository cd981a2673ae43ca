import {
  intersection,
  type Point,
  type Rect,
  WHOLE_IMAGE,
} from '@/domain/masks/rect';

export interface Shape {
  rect: Rect;
  /** It was an ellipse, a polygon or turned, and this is its bounding box. */
  isReshaped: boolean;
}

export const boxAround = (points: readonly Point[]): Rect => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
};

/** From "x,y x,y …". */
export const readPoints = (list: string): Point[] => {
  const numbers = list
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return numbers.flatMap((x, index) => {
    const y = numbers[index + 1];
    return index % 2 === 0 && y !== undefined ? [{ x, y }] : [];
  });
};

export type Affine = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

/** The box around a rectangle, or the ellipse within it, once transformed. */
export const transformedBox = (
  { x, y, w, h }: Rect,
  { a, b, c, d, e, f }: Affine,
  isEllipse: boolean,
): Rect => {
  const extent = (p: number, q: number): number =>
    isEllipse ? Math.hypot(p, q) : Math.abs(p) + Math.abs(q);
  const [width, height] = [extent(a * w, c * h), extent(b * w, d * h)];
  const [midX, midY] = [x + w / 2, y + h / 2];
  return {
    x: a * midX + c * midY + e - width / 2,
    y: b * midX + d * midY + f - height / 2,
    w: width,
    h: height,
  };
};

/** Enough for a fraction of a pixel, and it sheds the noise of arithmetic. */
export const tidy = (value: number): number => Number(value.toFixed(6));

/** The part of `rect` on the picture; null if it hides nothing. */
export const onPicture = (rect: Rect): Rect | null => {
  const part = intersection(rect, WHOLE_IMAGE);
  if (!part) return null;
  const [w, h] = [tidy(part.w), tidy(part.h)];
  return w > 0 && h > 0 ? { x: tidy(part.x), y: tidy(part.y), w, h } : null;
};

// Anki's editor keeps four decimals, so a saved note moves its shapes a little.
const SAME_WITHIN = 0.0005;

export const isSameRect = (a: Rect, b: Rect): boolean =>
  Math.abs(a.x - b.x) < SAME_WITHIN &&
  Math.abs(a.y - b.y) < SAME_WITHIN &&
  Math.abs(a.w - b.w) < SAME_WITHIN &&
  Math.abs(a.h - b.h) < SAME_WITHIN;

export const rectKey = ({ x, y, w, h }: Rect): string => `${x},${y},${w},${h}`;
