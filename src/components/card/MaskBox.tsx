import { memo } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';
import type { Rect as Box } from '@/domain/masks/rect';
import { colors } from '@/tokens/colors';
import { fonts } from '@/tokens/type';
import type { MaskLook } from './maskLooks';

const CORNER_PT = 4;
const LABEL_PT = 14;
const MARK_PT = 4;

interface BoxProps extends Box {
  look: MaskLook;
  label: string | undefined;
  isMarked: boolean;
  /** One screen point, in the layer's units. */
  point: number;
}

export const MaskBox = memo((props: BoxProps) => {
  const { x, y, w, h, look, label, isMarked, point } = props;
  // Rounded only slightly: a corner must not let a letter peek out.
  const corner = Math.min(CORNER_PT * point, w / 8, h / 8);
  const fontSize = Math.min(LABEL_PT * point, h * 0.85, w * 0.9);
  let reach = 0;
  return (
    <>
      <Rect x={x} y={y} width={w} height={h} rx={corner} fill={look.fill} />
      {look.edges.map(([color, points]) => {
        const out = reach + (points * point) / 2;
        reach += points * point;
        return (
          <Rect
            key={color}
            x={x - out}
            y={y - out}
            width={w + 2 * out}
            height={h + 2 * out}
            rx={corner + out}
            fill="none"
            stroke={color}
            strokeWidth={points * point}
          />
        );
      })}
      {label && look.labelColor ? (
        <Text
          x={x + w / 2}
          y={y + h / 2 + fontSize * 0.35}
          fill={look.labelColor}
          fontFamily={fonts.semibold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {label}
        </Text>
      ) : null}
      {isMarked ? (
        <Circle
          testID="answer-mark"
          cx={x + w}
          cy={y}
          r={MARK_PT * point}
          fill={colors.gold}
          stroke={colors.ink}
          strokeWidth={1.5 * point}
        />
      ) : null}
    </>
  );
});
