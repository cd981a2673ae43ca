import { StyleSheet } from 'react-native';
import { grown, type Rect } from '@/domain/masks/rect';
import { colors } from '@/tokens/colors';

type BoxStyle = Record<'left' | 'top' | 'width' | 'height' | 'opacity', number>;

const BORDER = 1.5;

/** Puts an animated view's border around `box`, in points; null hides it. */
export const boxStyle = (box: Rect | null): BoxStyle => {
  'worklet';
  if (!box) return { left: 0, top: 0, width: 0, height: 0, opacity: 0 };
  const { x, y, w, h } = grown(box, BORDER);
  return { left: x, top: y, width: w, height: h, opacity: 1 };
};

export const liveBoxStyles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderRadius: 3,
    borderWidth: BORDER,
    borderColor: colors.ink,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.paper,
    backgroundColor: colors.maskSelected,
  },
});
