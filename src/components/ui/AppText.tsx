import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '@/tokens/colors';
import { type TextKind, textStyles } from '@/tokens/type';

interface Props extends TextProps {
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
}

export const AppText = ({
  kind = 'body',
  color = 'text',
  centered = false,
  style,
  ...rest
}: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={2}
    style={[
      textStyles[kind],
      { color: colors[color] },
      centered && { textAlign: 'center' },
      style,
    ]}
    {...rest}
  />
);
