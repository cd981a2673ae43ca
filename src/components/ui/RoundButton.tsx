import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors } from '@/tokens/colors';
import { radius } from '@/tokens/scales';
import { Glyph, type LucideIcon } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export const RoundButton = ({
  icon,
  label,
  color = 'textSoft',
  fill = 'clear',
  style,
  ...rest
}: Props): ReactElement => (
  <Tappable
    aria-label={label}
    style={[
      styles.disc,
      { backgroundColor: colors[fill] },
      rest.disabled && styles.disabled,
      style,
    ]}
    {...rest}
  >
    <Glyph icon={icon} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
