import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  labelOf,
  parseOcclusions,
  shapeOf,
  staysCovered,
  writeOcclusion,
} from './occlusionField';

const SIZE = { width: 200, height: 100 };
const parse = (body: string) =>
  parseOcclusions(`{{c1::image-occlusion:${body}}}`)[0];

it.each([
  ['rect:height=.08:top=.25:new=key:left=.1:width=1.', [0.1, 0.25, 0.9, 0.08]],
  ['rect:left=-.1:top=.0000:width=.3:height=.1', [0, 0, 0.2, 0.1]],
  ['ellipse:left=.1:top=.2:rx=.1:ry=.2', [0.1, 0.2, 0.2, 0.4]],
  [
    'polygon:left=.5:top=.5:angle=2500:points=.1,.1 .2,.3 .0,.2',
    [0.5, 0.5, 0.2, 0.2],
  ],
  // 40 × 10 px, a quarter turn clockwise about (100, 20).
  ['rect:left=.5:top=.2:width=.2:height=.1:angle=2500', [0.45, 0.2, 0.05, 0.4]],
  // A circle of radius 10 px, whose centre an eighth of a turn takes to (100, 34.14).
  [
    'ellipse:left=.5:top=.2:rx=.05:ry=.1:angle=1250',
    [0.45, 0.241421, 0.1, 0.2],
  ],
  ['rect:left=20:top=10:width=50:height=25', [0.1, 0.1, 0.25, 0.25]],
  [
    'rect:left=20:top=10:width=2:height=1:hideinactive=true',
    [0.1, 0.1, 0.01, 0.01],
  ],
])('bounds %s', (body, [x, y, w, h]) => {
  expect(shapeOf(parse(body), SIZE)?.rect).toEqual({ x, y, w, h });
});

it.each([
  'rect:left=.1:top=.1:width=0:height=.1',
  'rect:left=1.2:top=.1:width=.1:height=.1',
  'rect:left=.1:top=.1:width=wide:height=.1',
  'polygon:left=.1:top=.1',
  'text:left=.1:top=.1:text=Label',
])('finds nothing hidden by %s', (body) => {
  expect(shapeOf(parse(body), SIZE)).toBeNull();
});

it.each([
  [String.raw`a\:b\\:fs=.1`, 'a:b\\'],
  [String.raw`1\:2:3 &amp; x=4:fs=.1`, '1:2:3 & x=4'],
])('reads the label %s', (written, label) => {
  expect(labelOf(parse(`text:left=.1:text=${written}`))).toBe(label);
});

it('puts a shape on several cards, and passes over other clozes', () => {
  const field = '{{c9::word}}{{c1,3::image-occlusion:rect:left=0}}';
  expect(parseOcclusions(field).map(({ ordinals }) => ordinals)).toEqual([
    [1, 3],
  ]);
});

it('reads back what it writes', () => {
  const half = fc.integer({ min: 1, max: 500_000 }).map((n) => n / 1e6);
  const shape = fc.tuple(
    fc.nat(500),
    fc.record({ x: half, y: half, w: half, h: half }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(shape), (shapes) => {
      const read = parseOcclusions(
        shapes.map((one) => writeOcclusion(...one)).join(''),
      );
      expect(
        read.map((one) => [
          one.ordinals[0],
          shapeOf(one, SIZE)?.rect,
          staysCovered(one),
        ]),
      ).toEqual(shapes);
    }),
  );
});

it('gives a box on the picture or none, whatever the values', () => {
  const value = fc.oneof(
    fc.double().map(String),
    fc.double({ min: -1, max: 3 }).map(String),
    fc.string(),
  );
  const keys = [
    'left',
    'top',
    'width',
    'height',
    'rx',
    'ry',
    'angle',
    'points',
  ];
  const values = fc.array(value, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(
      fc.constantFrom('rect', 'ellipse', 'polygon'),
      values,
      (kind, written) => {
        const shape = parse(
          [kind, ...keys.map((key, at) => `${key}=${written[at]}`)].join(':'),
        );
        const rect = shape && shapeOf(shape, SIZE)?.rect;
        if (!rect) return true;
        const { x, y, w, h } = rect;
        return (
          x >= 0 &&
          y >= 0 &&
          w > 0 &&
          h > 0 &&
          x + w < 1.00001 &&
          y + h < 1.00001
        );
      },
    ),
    { numRuns: 2000 },
  );
});
