import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_SIDE } from '@/domain/library/sideContent';
import { framedSize, toFramedRect } from '@/domain/masks/framing';
import { moveImage, removeImage } from './answerEdits';
import { characterLimit, countCharacters, cutText } from './answerText';
import { closeUp } from './closeUp';
import { clockTime, levelOf, toBars, toPeaks } from './waveform';

describe('text', () => {
  it('counts an emoji once and never cuts one in half', () => {
    expect(countCharacters('a🧬b')).toBe(3);
    expect(cutText('a🧬b', 2)).toBe('a🧬');
  });

  it('lets an imported answer keep its length', () => {
    expect(characterLimit(null)).toBe(2000);
    expect(characterLimit('x'.repeat(5000))).toBe(5000);
  });
});

it('keeps each thumbnail with its image', () => {
  const answer = {
    ...EMPTY_SIDE,
    imageUris: ['A', 'B', 'C'],
    thumbnailUris: ['a', 'b', 'c'],
  };
  expect(moveImage(0, 2)(answer)).toEqual({
    imageUris: ['B', 'C', 'A'],
    thumbnailUris: ['b', 'c', 'a'],
  });
  expect(removeImage(1)(answer)).toEqual({
    imageUris: ['A', 'C'],
    thumbnailUris: ['a', 'c'],
  });
});

describe('waveform', () => {
  it('maps silence, no reading and clipping into 0 to 1', () => {
    expect([-160, undefined, 0, 3].map(levelOf)).toEqual([0, 0, 1, 1]);
  });

  it('stores five minutes as 96 peaks that keep its shape', () => {
    const levels = Array.from({ length: 5000 }, (_, at) =>
      at < 2500 ? 0 : 0.4,
    );
    expect(toPeaks(levels)).toEqual([
      ...Array(48).fill(0),
      ...Array(48).fill(1),
    ]);
  });

  it('does not blow up a quiet room', () => {
    expect(toPeaks([0.01, 0.01])).toEqual([0.1, 0.1]);
  });

  it('stretches few peaks, and draws none as a flat bar', () => {
    expect(toBars([0, 1], 4)).toEqual([0, 0, 1, 1]);
    expect(toBars([], 3)).toEqual([0, 0, 0]);
  });

  it('writes times as on a clock', () => {
    expect([4999, 300_000].map(clockTime)).toEqual(['0:04', '5:00']);
  });
});

it('a close-up fits its room, undistorted, and holds the whole label', () => {
  const share = (min, max) =>
    fc.integer({ min, max }).map((percent) => percent / 100);
  const side = fc.integer({ min: 50, max: 3000 });
  const room = { width: 254, height: 150 };
  fc.assert(
    fc.property(
      fc.record({
        width: side,
        height: side,
        rotation: fc.constantFrom(0, 90, 180, 270),
        crop: fc.constantFrom(null, { x: 0.1, y: 0.05, w: 0.85, h: 0.9 }),
      }),
      fc.record({
        x: share(10, 50),
        y: share(10, 50),
        w: share(1, 45),
        h: share(1, 45),
      }),
      (image, label) => {
        const { crop, size } = closeUp(image, [label], room);
        const shown = framedSize({ ...image, crop });
        const { x, y, w, h } = toFramedRect(label, { ...image, crop });
        expect(Math.min(x, y)).toBeGreaterThan(-1e-6);
        expect(Math.max(x + w, y + h)).toBeLessThan(1 + 1e-6);
        expect(size.width).toBeLessThan(room.width + 1e-6);
        expect(size.height).toBeLessThan(room.height + 1e-6);
        expect(size.width / size.height).toBeCloseTo(
          shown.width / shown.height,
        );
      },
    ),
  );
});
