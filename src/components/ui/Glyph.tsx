import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type ColorName, colors } from '@/tokens/colors';
import { sizes } from '@/tokens/scales';

export type { LucideIcon };

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Glyph = memo(
  ({ icon: Icon, color = 'text', size = sizes.icon }: Props): ReactElement => (
    <Icon
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={sizes.iconStroke}
      style={{ flexShrink: 0 }}
    />
  ),
);
