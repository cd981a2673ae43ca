import { useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Point, Rect } from '@/domain/masks/rect';

/**
 * What changes under a finger, in fractions of the shown picture. It lives
 * outside React, so that a gesture renders nothing.
 */
export interface LiveMarks {
  /** The band or rectangle being drawn. */
  stroke: SharedValue<Rect | null>;
  /** The box that has handles. */
  held: SharedValue<Rect | null>;
  /** What the loupe looks at. */
  focus: SharedValue<Point | null>;
  /** A finished stroke on its way to its mask; `progress` runs from 0 to 1. */
  settling: SharedValue<{ from: Rect; to: Rect } | null>;
  progress: SharedValue<number>;
}

export const useLiveMarks = (): LiveMarks => {
  const stroke = useSharedValue<Rect | null>(null);
  const held = useSharedValue<Rect | null>(null);
  const focus = useSharedValue<Point | null>(null);
  const settling = useSharedValue<{ from: Rect; to: Rect } | null>(null);
  const progress = useSharedValue(1);
  return useMemo(
    () => ({ stroke, held, focus, settling, progress }),
    [stroke, held, focus, settling, progress],
  );
};
