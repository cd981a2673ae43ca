export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A box in fractions (0–1) of an image's width and height. */
export interface Rect extends Point {
  w: number;
  h: number;
}

export const WHOLE_IMAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export const rectBetween = (a: Point, b: Point): Rect => {
  'worklet';
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    w: Math.abs(a.x - b.x),
    h: Math.abs(a.y - b.y),
  };
};

// Far below a pixel, and far above what turning a box there and back loses.
const ROUNDING = 1e-9;

export const isSameRect = (a: Rect, b: Rect): boolean =>
  Math.abs(a.x - b.x) < ROUNDING &&
  Math.abs(a.y - b.y) < ROUNDING &&
  Math.abs(a.w - b.w) < ROUNDING &&
  Math.abs(a.h - b.h) < ROUNDING;

export const centreOf = ({ x, y, w, h }: Rect): Point => {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
};

export const grown = ({ x, y, w, h }: Rect, by: number): Rect => {
  'worklet';
  return { x: x - by, y: y - by, w: w + 2 * by, h: h + 2 * by };
};

/** How much of `rect` lies under `other`, from 0 to 1. */
export const shareUnder = (rect: Rect, other: Rect): number => {
  const common = intersection(rect, other);
  return common ? (common.w * common.h) / (rect.w * rect.h) : 0;
};

export const boundingRect = (rects: readonly Rect[]): Rect =>
  rectBetween(
    {
      x: Math.min(...rects.map((rect) => rect.x)),
      y: Math.min(...rects.map((rect) => rect.y)),
    },
    {
      x: Math.max(...rects.map((rect) => rect.x + rect.w)),
      y: Math.max(...rects.map((rect) => rect.y + rect.h)),
    },
  );

export const intersection = (a: Rect, b: Rect): Rect | null => {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const w = Math.min(a.x + a.w, b.x + b.w) - x;
  const h = Math.min(a.y + a.h, b.y + b.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
};

/** What is left of `rect` outside all `holes`, as boxes that don't overlap. */
export const subtractRects = (rect: Rect, holes: readonly Rect[]): Rect[] =>
  holes.reduce<Rect[]>(
    (parts, hole) =>
      parts.flatMap((part) => {
        const cut = intersection(part, hole);
        if (!cut) return [part];
        const [right, bottom] = [cut.x + cut.w, cut.y + cut.h];
        return [
          { ...part, h: cut.y - part.y },
          { ...part, y: bottom, h: part.y + part.h - bottom },
          { ...cut, x: part.x, w: cut.x - part.x },
          { ...cut, x: right, w: part.x + part.w - right },
        ].filter(({ w, h }) => w > 0 && h > 0);
      }),
    [rect],
  );
