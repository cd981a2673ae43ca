import { expect, it } from 'vitest';
import { readMaskDrawing, removedShapes } from './maskDrawing';

const drawing = (masks: string, root = 'width="200" height="100"') =>
  readMaskDrawing(
    `<?xml version="1.0"?><svg ${root}><g><title>Labels</title><rect width="9" height="9"/><text>a &amp; <tspan>b</tspan></text></g><g><title>Masks</title>${masks}</g></svg>`,
  );

it.each([
  ['<rect x="20" y="10" width="40" height="20"/>', [0.1, 0.1, 0.2, 0.2]],
  ['<ellipse cx="100" cy="50" rx="20" ry="10"/>', [0.4, 0.4, 0.2, 0.2]],
  ['<polygon points="20,10 60,10 40,50"/>', [0.1, 0.1, 0.2, 0.4]],
  ['<path d="m20,10h40v20l-20,10z"/>', [0.1, 0.1, 0.2, 0.3]],
  ['<path d="M20 10Q40 90 60 10"/>', [0.1, 0.1, 0.2, 0.4]],
  [
    '<rect x="80" y="45" width="40" height="10" transform="rotate(90 100,50)"/>',
    [0.475, 0.3, 0.05, 0.4],
  ],
  [
    '<g transform="translate(20) scale(2)"><rect width="10" height="10"/></g>',
    [0.1, 0, 0.1, 0.2],
  ],
])('bounds %s', (mask, [x, y, w, h]) => {
  expect(drawing(mask).shapes.map(({ rect }) => rect)).toEqual([
    { x, y, w, h },
  ]);
});

it('asks the members of a marked group, and reads the labels', () => {
  const rect = '<rect width="5" height="5"/>';
  const { shapes, labels } = drawing(
    `${rect}<g class="qshape">${rect}${rect}</g><rect class="qshape"/>`,
  );
  expect(shapes.map(({ isAsked }) => isAsked)).toEqual([false, true, true]);
  expect(labels).toEqual(['a & b']);
});

it('measures in the view box, if there is one', () => {
  const { shapes } = drawing(
    '<rect x="15" y="5" width="5" height="5"/>',
    'width="100%" viewBox="10 0 50 10"',
  );
  expect(shapes[0].rect).toEqual({ x: 0.1, y: 0.5, w: 0.1, h: 0.5 });
});

it('finds what an imitation takes away', () => {
  const kept = '<rect width="20" height="20"/>';
  const question = drawing(`${kept}<rect x="100" width="20" height="20"/>`);
  expect(removedShapes(question, drawing(kept))).toMatchObject([
    { rect: { x: 0.5 } },
  ]);
});
