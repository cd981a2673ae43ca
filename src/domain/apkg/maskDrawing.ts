import { Parser } from 'htmlparser2';
import svgpath from 'svgpath';
import {
  applyToPoints,
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  scale,
  translate,
} from 'transformation-matrix';
import type { Point, Rect } from '@/domain/masks/rect';
import {
  type Affine,
  boxAround,
  onPicture,
  readPoints,
  rectKey,
  type Shape,
  transformedBox,
} from './shapes';

type Attributes = Record<string, string>;

/** One of Image Occlusion Enhanced's SVG overlays. */
export interface MaskDrawing {
  shapes: (Shape & { isAsked: boolean })[];
  labels: string[];
}

const CURVE_SAMPLES = 24;

const between = (points: readonly Point[], t: number): Point[] =>
  points.slice(1).map(({ x, y }, index) => {
    const from = points[index] as Point;
    return { x: from.x + (x - from.x) * t, y: from.y + (y - from.y) * t };
  });

const pathPoints = (path: string): Point[] => {
  const points: Point[] = [];
  svgpath(path)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _, x, y) => {
      const [command, ...numbers] = segment as [string, ...number[]];
      const [first = 0] = numbers;
      if (command === 'H') points.push({ x: first, y });
      else if (command === 'V') points.push({ x, y: first });
      else if (numbers.length === 2) points.push(...readPoints(numbers.join()));
      else if (numbers.length > 2) {
        const controls = [{ x, y }, ...readPoints(numbers.join())];
        for (let step = 1; step <= CURVE_SAMPLES; step += 1) {
          let rest = controls;
          while (rest.length > 1) rest = between(rest, step / CURVE_SAMPLES);
          points.push(...rest);
        }
      }
    });
  return points;
};

const boxOf = (
  tag: string,
  attributes: Attributes,
  toPicture: Affine,
): Rect | null => {
  const read = (key: string): number =>
    Number.parseFloat(attributes[key] ?? '') || 0;
  if (tag === 'rect') {
    const box = {
      x: read('x'),
      y: read('y'),
      w: read('width'),
      h: read('height'),
    };
    return box.w > 0 && box.h > 0
      ? transformedBox(box, toPicture, false)
      : null;
  }
  if (tag === 'ellipse' || tag === 'circle') {
    const [rx, ry] = [read('rx') || read('r'), read('ry') || read('r')];
    const box = {
      x: read('cx') - rx,
      y: read('cy') - ry,
      w: 2 * rx,
      h: 2 * ry,
    };
    return transformedBox(box, toPicture, true);
  }
  if (!['path', 'polygon', 'polyline'].includes(tag)) return null;
  const points =
    tag === 'path'
      ? pathPoints(attributes.d ?? '')
      : readPoints(attributes.points ?? '');
  return boxAround(applyToPoints(toPicture, points));
};

const rootTransform = ({
  viewBox = '',
  width = '',
  height = '',
}: Attributes): Affine => {
  const [corner, size] = readPoints(viewBox);
  return corner && size
    ? compose(scale(1 / size.x, 1 / size.y), translate(-corner.x, -corner.y))
    : scale(1 / Number.parseFloat(width), 1 / Number.parseFloat(height));
};

const ownTransform = (written = ''): Affine => {
  try {
    return written
      ? compose(fromDefinition(fromTransformAttribute(written)))
      : identity();
  } catch {
    // A browser, too, ignores a transform that it cannot read.
    return identity();
  }
};

export const readMaskDrawing = (svg: string): MaskDrawing => {
  const open: { tag: string; toPicture: Affine; isAsked: boolean }[] = [];
  let shapes: MaskDrawing['shapes'] = [];
  const labels: string[] = [];
  new Parser(
    {
      onopentag: (name, attributes) => {
        const tag = name.replace(/^.*:/, '');
        const parent = open.at(-1);
        const toPicture = parent
          ? compose(parent.toPicture, ownTransform(attributes.transform))
          : rootTransform(attributes);
        const isAsked =
          parent?.isAsked || /\bqshape\b/.test(attributes.class ?? '');
        // Only the last layer holds masks.
        if (open.length === 1 && tag === 'g') {
          shapes = shapes.filter((shape) => shape.isAsked);
        }
        open.push({ tag, toPicture, isAsked });
        if (tag === 'text') labels.push('');
        if (open.some((element) => element.tag === 'defs')) return;
        const box = boxOf(tag, attributes, toPicture);
        const rect = box && onPicture(box);
        const isReshaped = tag !== 'rect' || toPicture.b !== 0;
        if (rect) shapes.push({ rect, isAsked, isReshaped });
      },
      ontext: (text) => {
        if (open.some(({ tag }) => tag === 'text'))
          labels.push(labels.pop() + text);
      },
      onclosetag: () => open.pop(),
    },
    { xmlMode: true },
  ).end(svg);
  return { shapes, labels: labels.map((label) => label.trim()) };
};

/** For imitations, which mark nothing: what the answer side takes away. */
export const removedShapes = (
  question: MaskDrawing,
  answer: MaskDrawing,
): Shape[] => {
  const kept = answer.shapes.map(({ rect }) => rectKey(rect));
  return question.shapes.filter(({ rect }) => {
    const twin = kept.indexOf(rectKey(rect));
    if (twin >= 0) kept.splice(twin, 1);
    return twin < 0;
  });
};
