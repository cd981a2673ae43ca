import type { Framing, MaskShape } from '@/domain/library/records';
import type { Rect } from './rect';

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
  const masks = [...untouched, ...changed].sort((a, b) => a.order - b.order);
  return { ...saved, ...draft, masks };
};

export const rectsOf = ({ x, y, w, h, moreRects }: MaskShape): Rect[] => [
  { x, y, w, h },
  ...moreRects,
];
