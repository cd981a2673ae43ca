import { StyleSheet } from 'react-native';
import type { Rect } from '@/domain/masks/rect';
import { colors } from '@/tokens/colors';

type BoxStyle = Record<'left' | 'top' | 'width' | 'height' | 'opacity', number>;

/** Puts an animated view at `box`, in points; without one it is hidden. */
export const boxStyle = (box: Rect | null): BoxStyle => {
  'worklet';
  if (!box) return { left: 0, top: 0, width: 0, height: 0, opacity: 0 };
  return { left: box.x, top: box.y, width: box.w, height: box.h, opacity: 1 };
};

export const liveBoxStyles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.ink,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.paper,
    backgroundColor: colors.maskSelected,
  },
});
