import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Rect,
  Text,
} from 'react-native-svg';
import type { Framing } from '@/domain/library/records';
import { toFramedRect } from '@/domain/masks/framing';
import {
  type Rect as Box,
  type Size,
  subtractRects,
} from '@/domain/masks/rect';
import { colors } from '@/tokens/colors';
import { fonts } from '@/tokens/type';
import type { MaskLook, PaintedMask } from './maskLooks';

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

const MaskBox = memo((props: BoxProps) => {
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

interface Props {
  /** Later ones are drawn on top. */
  masks: readonly PaintedMask[];
  framing: Framing;
  size: Size;
  zoom: number;
}

export const MaskLayer = ({
  masks,
  framing,
  size: { width, height },
  zoom,
}: Props): ReactElement => {
  const clipId = useId().replace(/\W/g, '');
  const place = (rect: Box): Box => {
    const { x, y, w, h } = toFramedRect(rect, framing);
    return { x: x * width, y: y * height, w: w * width, h: h * height };
  };
  const paint = ({
    id,
    rects,
    look,
    label,
    isMarked,
  }: PaintedMask): ReactElement[] =>
    rects.map((rect, part) => (
      <MaskBox
        key={`${id}-${part}`}
        {...place(rect)}
        look={look}
        label={label}
        isMarked={part === 0 && isMarked === true}
        point={1 / zoom}
      />
    ));
  const uncovering = masks.filter((mask) => mask.look.uncovers);
  const outside = subtractRects(
    { x: 0, y: 0, w: width, h: height },
    uncovering.flatMap((mask) => mask.rects.map(place)),
  );
  const isClipped = uncovering.length > 0;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.layer}>
      <Defs>
        <ClipPath id={clipId}>
          <Path
            d={`M0 0${outside.map(({ x, y, w, h }) => `M${x} ${y}h${w}v${h}h${-w}z`).join('')}`}
          />
        </ClipPath>
      </Defs>
      <G
        key={String(isClipped)}
        clipPath={isClipped ? `url(#${clipId})` : undefined}
      >
        {masks.filter((mask) => !mask.look.uncovers).flatMap(paint)}
      </G>
      {uncovering.flatMap(paint)}
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
