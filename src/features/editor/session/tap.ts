import {
  boxAfter,
  listBoxes,
  openLabels,
  underTap,
} from '@/domain/masks/boxes';
import { addMasks } from '@/domain/masks/edits';
import {
  isSameRect,
  type Point,
  type Rect,
  type Size,
} from '@/domain/masks/rect';
import { chosenBox } from './editorState';
import type { ImageSession } from './imageSession';
import { join, remove, select } from './tools';

/** Accepts a suggestion, or turns an accepted one back into a suggestion. */
const toggleLabel = async (
  session: ImageSession,
  labels: Rect[],
  point: Point,
  shown: Size,
): Promise<void> => {
  const { markup, saved } = session.store.getState();
  const open = openLabels(labels, markup).map((rect) => ({ rect, id: null }));
  const accepted = markup.masks
    .filter((mask) => labels.some((label) => isSameRect(label, mask)))
    .filter((mask) => !saved.masks.some(({ id }) => id === mask.id))
    .map((mask) => ({ rect: mask, id: mask.id }));
  const [hit] = underTap([...open, ...accepted], point, shown);
  if (!hit) {
    const [box] = underTap(listBoxes(markup), point, shown);
    if (box) select(session, box);
  } else if (hit.id === null) {
    session.edit(() => addMasks(markup, [hit.rect], session.library.newId));
  } else await remove(session, { maskId: hit.id, part: 0 });
};

/** `point` is in fractions of the stored image, which spans `shown` points. */
export const tapImage = async (
  session: ImageSession,
  point: Point,
  shown: Size,
): Promise<void> => {
  const state = session.store.getState();
  const { mode } = state;
  if (mode.kind === 'cropping') return;
  if (mode.kind === 'previewing') {
    return session.setMode({ ...mode, isRevealed: !mode.isRevealed });
  }
  if (mode.kind === 'finding') {
    return toggleLabel(session, mode.labels ?? [], point, shown);
  }
  const current = chosenBox(state) ?? null;
  const boxes = listBoxes(state.markup);
  if (mode.kind !== 'joining') {
    return select(session, boxAfter(underTap(boxes, point, shown), current));
  }
  const others = boxes.filter(
    ({ maskId }) => maskId !== null && maskId !== current?.maskId,
  );
  const [other] = underTap(others, point, shown);
  if (other) await join(session, other);
};
