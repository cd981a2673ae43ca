import type { Framing, MaskShape } from '@/domain/library/records';
import { isSameRect, type Rect, WHOLE_IMAGE } from './rect';

/** Everything about one image that the editor can change. */
export interface Markup extends Framing {
  masks: MaskShape[];
  covers: Rect[];
}

/** Unsaved changes to one image. What it leaves out stays as saved. */
export interface Draft extends Partial<Omit<Markup, 'masks'>> {
  /** By mask id; null deletes the mask. */
  masks: Record<string, MaskShape | null>;
}

export const EMPTY_DRAFT: Draft = { masks: {} };

export const applyDraft = (saved: Markup, draft: Draft): Markup => {
  const untouched = saved.masks.filter((mask) => !(mask.id in draft.masks));
  const changed = Object.values(draft.masks).filter((mask) => mask !== null);
  const masks = [...untouched, ...changed].sort(
    (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1),
  );
  return { ...saved, ...draft, masks };
};

export const rectsOf = ({ x, y, w, h, moreRects }: MaskShape): Rect[] => [
  { x, y, w, h },
  ...moreRects,
];

const areSameRects = (a: readonly Rect[], b: readonly Rect[]): boolean =>
  a.length === b.length &&
  a.every((rect, index) => isSameRect(rect, b[index] ?? rect));

/** The least that turns `saved` into `edited`. */
export const draftBetween = (saved: Markup, edited: Markup): Draft => {
  const draft: Draft = { masks: {} };
  const unmatched = new Map(saved.masks.map((mask) => [mask.id, mask]));
  for (const mask of edited.masks) {
    const before = unmatched.get(mask.id);
    unmatched.delete(mask.id);
    const isUnchanged =
      before?.order === mask.order &&
      areSameRects(rectsOf(before), rectsOf(mask));
    if (!isUnchanged) draft.masks[mask.id] = mask;
  }
  for (const id of unmatched.keys()) draft.masks[id] = null;
  if (!areSameRects(saved.covers, edited.covers)) draft.covers = edited.covers;
  if (!isSameRect(saved.crop ?? WHOLE_IMAGE, edited.crop ?? WHOLE_IMAGE)) {
    draft.crop = edited.crop;
  }
  if (saved.rotation !== edited.rotation) draft.rotation = edited.rotation;
  return draft;
};

export const isEmptyDraft = ({ masks, ...rest }: Draft): boolean =>
  Object.keys({ ...masks, ...rest }).length === 0;
