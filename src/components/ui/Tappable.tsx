import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/tokens/scales';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A thumb-sized button that shows it is pressed. */
export const Tappable = ({ style, ...rest }: TappableProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
