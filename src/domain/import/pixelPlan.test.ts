import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planPixels } from './pixelPlan';

test('a region is cut first, then shrunk, then turned', () => {
  const crop = { x: 0.5, y: 0.25, w: 0.5, h: 0.5 };
  expect(
    planPixels({ width: 4000, height: 2000 }, { crop, rotation: 90 }, 500),
  ).toEqual({
    crop: { originX: 2000, originY: 500, width: 2000, height: 1000 },
    scaled: { width: 500, height: 250 },
    rotation: 90,
    result: { width: 250, height: 500 },
  });
});

test('a plan stays inside the image, is never empty and never enlarges', () => {
  const edge = fc.integer({ min: 1, max: 30_000 });
  const share = fc.double({ min: -0.1, max: 1.1, noNaN: true });
  const rect = fc.record({ x: share, y: share, w: share, h: share });
  fc.assert(
    fc.property(edge, edge, rect, (width, height, region) => {
      const { crop, scaled } = planPixels(
        { width, height },
        { crop: region, rotation: 0 },
        3000,
      );
      expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      for (const side of ['width', 'height']) {
        expect(scaled[side]).toBeGreaterThanOrEqual(1);
        expect(scaled[side]).toBeLessThanOrEqual(Math.min(3000, crop[side]));
      }
    }),
  );
});
