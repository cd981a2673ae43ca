import type { Rect } from '@/domain/masks/rect';
import { colors } from '@/tokens/colors';

export interface MaskLook {
  fill: string;
  /** Outlines around the box, from the inside out, as colour and points. */
  edges: [string, number][];
  labelColor?: string;
  /** Nothing else is drawn inside this mask. */
  uncovers?: boolean;
}

export const MASK_LOOKS = {
  drawn: {
    fill: colors.ink,
    edges: [[colors.paper, 1]],
    labelColor: colors.paper,
  },
  selected: { fill: colors.maskSelected, edges: [[colors.ink, 1.5]] },
  asked: {
    fill: colors.ink,
    edges: [[colors.gold, 2.5]],
    labelColor: colors.gold,
  },
  revealed: {
    fill: 'none',
    edges: [
      [colors.ink, 1.5],
      [colors.gold, 3],
    ],
    uncovers: true,
  },
  faint: { fill: colors.inkFaint, edges: [[colors.inkLine, 1]] },
  hidden: { fill: colors.maskPale, edges: [[colors.inkLine, 1]] },
  cover: { fill: colors.textSoft, edges: [[colors.outline, 1]] },
} satisfies Record<string, MaskLook>;

export interface PaintedMask {
  id: string;
  /** In fractions of the stored image. */
  rects: readonly Rect[];
  look: MaskLook;
  /** A number or "?", drawn in the middle of each box. */
  label?: string;
  /** A dot on its corner, for a mask that has an answer. */
  isMarked?: boolean;
}
