import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { boxAfter, listBoxes, openLabels, underTap } from './boxes';
import { applyDraft, draftBetween, EMPTY_DRAFT, rectsOf } from './draft';
import * as edits from './edits';
import { record, redo, startHistory, undo } from './history';

const BARE = { masks: [], covers: [], crop: null, rotation: 0 };
let serial = 0;
const newId = () => `mask-${serial++}`;
const marked = (...rects) => edits.addMasks(BARE, rects, newId);

const wild = fc.double({ min: -0.5, max: 1.5, noNaN: true });
const anyRect = fc.record(
  { x: wild, y: wild, w: wild, h: wild },
  { noNullPrototype: true },
);
const ON_BOX = {
  place: (markup, box, _, rect) => edits.placeBox(markup, box, rect),
  delete: (markup, box) => edits.deleteBox(markup, box),
  join: (markup, box, other) =>
    box.maskId && other.maskId
      ? edits.joinMasks(markup, box.maskId, other.maskId)
      : markup,
  split: (markup, { maskId }) => edits.splitMask(markup, maskId, newId),
  cover: (markup, { maskId, part }) =>
    maskId
      ? edits.maskToCover(markup, maskId)
      : edits.coverToMask(markup, part, newId),
};
const anyEdit = fc
  .tuple(
    fc.constantFrom('add', 'add', 'rotate', 'crop', ...Object.keys(ON_BOX)),
    fc.nat(),
    fc.nat(),
    anyRect,
  )
  .map(([kind, first, second, rect]) => (markup) => {
    if (kind === 'add') return edits.addMasks(markup, [rect], newId);
    if (kind === 'rotate') return edits.rotate(markup);
    if (kind === 'crop') return edits.cropTo(markup, rect);
    const boxes = listBoxes(markup);
    const [box, other] = [first, second].map((n) => boxes[n % boxes.length]);
    return box ? ON_BOX[kind](markup, box, other, rect) : markup;
  });
const anyEdits = fc.array(anyEdit, { maxLength: 30, size: 'max' });
const anyMarkup = fc.array(anyRect).map((rects) => marked(...rects));

describe('any edits', () => {
  it('leave every box on the image and above the least size', () => {
    fc.assert(
      fc.property(anyMarkup, anyEdits, (start, changes) => {
        const end = changes.reduce((markup, change) => change(markup), start);
        for (const rect of [...end.masks.flatMap(rectsOf), ...end.covers]) {
          expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
          expect(
            Math.max(rect.x + rect.w, rect.y + rect.h),
          ).toBeLessThanOrEqual(1);
          expect(Math.min(rect.w, rect.h)).toBeGreaterThanOrEqual(
            edits.MIN_SIDE,
          );
        }
        const ids = end.masks.map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  it('fully undone restore the start, and fully redone the end', () => {
    fc.assert(
      fc.property(anyMarkup, anyEdits, (saved, changes) => {
        const shown = (history) => applyDraft(saved, history.present);
        const edited = changes.reduce((history, change) => {
          const next = change(shown(history));
          const draft = draftBetween(saved, next);
          expect(draftBetween(next, applyDraft(saved, draft))).toEqual(
            EMPTY_DRAFT,
          );
          return record(history, draft);
        }, startHistory(EMPTY_DRAFT));
        const undone = changes.reduce(undo, edited);
        expect(shown(undone)).toEqual(saved);
        expect(shown(changes.reduce(redo, undone))).toEqual(shown(edited));
      }),
    );
  });
});

const LEFT = { x: 0.1, y: 0.1, w: 0.2, h: 0.1 };
const RIGHT = { x: 0.6, y: 0.1, w: 0.2, h: 0.1 };

it('a draft names only the masks that changed', () => {
  const saved = marked(LEFT, RIGHT);
  const maskId = saved.masks[1].id;
  const edited = edits.deleteBox(saved, { maskId, part: 0 });
  expect(draftBetween(saved, edited)).toEqual({ masks: { [maskId]: null } });
});

it('a crop drops masks outside it and leaves the others their whole box', () => {
  const saved = marked(LEFT, RIGHT);
  const cropped = edits.cropTo(saved, { x: 0, y: 0, w: 0.2, h: 1 });
  expect(cropped.masks).toEqual([saved.masks[0]]);
  expect(edits.cropTo(cropped, { x: 0, y: 0, w: 1, h: 1 }).crop).toBeNull();
});

it('taps cycle through overlaps from the smallest, and reach a thin mask', () => {
  const thin = { x: 0.15, y: 0.15, w: 0.1, h: 0.01 };
  const boxes = listBoxes(marked(LEFT, thin, RIGHT));
  const tap = (x, y) => underTap(boxes, { x, y }, { width: 400, height: 400 });
  expect(tap(0.2, 0.155)).toEqual([boxes[1], boxes[0]]);
  expect(boxAfter(tap(0.2, 0.155), boxes[0])).toBe(boxes[1]);
  expect(tap(0.7, 0.225)).toEqual([boxes[2]]);
  expect(tap(0.7, 0.3)).toEqual([]);
});

it('labels that are masked, covered or cropped away are not offered', () => {
  const lower = { ...LEFT, y: 0.4 };
  const open = { ...RIGHT, y: 0.4 };
  const markup = {
    ...edits.addCover(marked({ ...LEFT, w: 0.05 }), lower),
    crop: { x: 0, y: 0, w: 1, h: 0.6 },
  };
  const labels = [LEFT, lower, open, { ...RIGHT, y: 0.8 }];
  expect(openLabels(labels, markup)).toEqual([open]);
});
