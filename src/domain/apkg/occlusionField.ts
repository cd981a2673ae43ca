import { compose, rotate, scale } from 'transformation-matrix';
import type { Rect, Size } from '@/domain/masks/rect';
import { readField } from './fields';
import {
  boxAround,
  onPicture,
  readPoints,
  type Shape,
  tidy,
  transformedBox,
} from './shapes';

export const OCCLUSION_MARK = '::image-occlusion:';
const OPENING = /^c(\d+(?:,\d+)*)::image-occlusion:/;
const UNITS_PER_TURN = 10_000;

/** One `{{c1::image-occlusion:…}}` as written. */
export interface Occlusion {
  /** The numbers after `c`; 0 belongs to no card. */
  ordinals: number[];
  kind: string;
  values: Map<string, string>;
}

const readValues = (parts: readonly string[]): Map<string, string> => {
  const values = new Map<string, string>();
  let last = '';
  for (const part of parts) {
    const [, key, value = ''] = /^(\w+)=([\s\S]*)/.exec(part) ?? [];
    if (key && !values.has(key)) {
      values.set(key, value);
      last = key;
    } else if (last === 'text') {
      // Older versions escaped only a label's first colon.
      values.set(last, `${values.get(last)}:${part}`);
    }
  }
  return values;
};

export const parseOcclusions = (field: string): Occlusion[] =>
  field.split(/\{\{(?=c\d)/).flatMap((piece) => {
    const opening = OPENING.exec(piece);
    const end = piece.indexOf('}}');
    if (!opening?.[1] || end < 0) return [];
    const body = piece.slice(opening[0].length, end);
    const [kind = '', ...parts] = body.match(/(?:\\[\s\S]?|[^:\\]+)+/g) ?? [];
    const ordinals = [...new Set(opening[1].split(',').map(Number))];
    return [{ ordinals, kind, values: readValues(parts) }];
  });

export const labelOf = ({ kind, values }: Occlusion): string =>
  kind === 'text'
    ? readField((values.get('text') ?? '').replace(/\\([:\\])/g, '$1')).text
    : '';

export const staysCovered = ({ values }: Occlusion): boolean =>
  values.get('oi') === '1' || values.get('hideinactive') === 'true';

const numberAt = ({ values }: Occlusion, key: string): number =>
  Number.parseFloat(values.get(key) ?? '');

const writtenBox = (shape: Occlusion): Rect | null => {
  const read = (key: string): number => numberAt(shape, key);
  const [x, y] = [read('left'), read('top')];
  if (shape.kind === 'polygon') {
    // Moving a polygon changes left and top but not its points.
    const box = boxAround(readPoints(shape.values.get('points') ?? ''));
    return Number.isNaN(x + y) ? box : { ...box, x, y };
  }
  const corner = { x: x || 0, y: y || 0 };
  const [w, h] = [read('width'), read('height')];
  if (shape.kind === 'rect') return { ...corner, w, h };
  if (shape.kind !== 'ellipse') return null;
  return { ...corner, w: 2 * read('rx') || w, h: 2 * read('ry') || h };
};

const turnOf = (shape: Occlusion): number =>
  shape.kind === 'polygon'
    ? 0
    : ((numberAt(shape, 'angle') || 0) / UNITS_PER_TURN) % 1;

const isInPixels = (shape: Occlusion, box: Rect): boolean =>
  shape.values.has('hideinactive') || box.w > 2 || box.h > 2;

/** Only turned shapes and the earliest notes depend on the picture's size. */
export const needsPictureSize = (shape: Occlusion): boolean => {
  const box = writtenBox(shape);
  return box !== null && (turnOf(shape) !== 0 || isInPixels(shape, box));
};

/** Null for a label, and for a shape that hides nothing. */
export const shapeOf = (shape: Occlusion, size: Size): Shape | null => {
  let box = writtenBox(shape);
  if (!box || !(box.w > 0 && box.h > 0)) return null;
  const turn = turnOf(shape);
  const toFractions = scale(1 / size.width, 1 / size.height);
  if (isInPixels(shape, box)) box = transformedBox(box, toFractions, false);
  if (turn !== 0) {
    const turning = compose(
      toFractions,
      rotate(turn * 2 * Math.PI, box.x * size.width, box.y * size.height),
      scale(size.width, size.height),
    );
    box = transformedBox(box, turning, shape.kind === 'ellipse');
  }
  const rect = onPicture(box);
  return rect && { rect, isReshaped: shape.kind !== 'rect' || turn !== 0 };
};

export const writeOcclusion = (
  ordinal: number,
  { x, y, w, h }: Rect,
  isAlwaysCovered: boolean,
): string =>
  `{{c${ordinal}${OCCLUSION_MARK}rect:left=${tidy(x)}:top=${tidy(y)}:width=${tidy(w)}:height=${tidy(h)}${isAlwaysCovered ? ':oi=1' : ''}}}<br>`;
