import { MASK_LOOKS, type PaintedMask } from '@/components/card/maskLooks';
import type { MaskShape } from '@/domain/library/records';
import { rectsOf } from '@/domain/masks/draft';

/** The asked mask comes last, so that no other is drawn over it. */
export const paintQuestion = (
  masks: readonly MaskShape[],
  askedId: string,
  isRevealed: boolean,
  hideOthers: boolean,
): PaintedMask[] => {
  const other = { look: hideOthers ? MASK_LOOKS.hidden : MASK_LOOKS.faint };
  const asked = isRevealed
    ? { look: MASK_LOOKS.revealed }
    : { look: MASK_LOOKS.asked, label: '?' };
  return masks
    .map((mask) => ({
      id: mask.id,
      rects: rectsOf(mask),
      ...(mask.id === askedId ? asked : other),
    }))
    .sort((a, b) => Number(a.id === askedId) - Number(b.id === askedId));
};
