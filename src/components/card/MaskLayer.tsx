import {
  type ComponentProps,
  createContext,
  type ReactElement,
  useContext,
  useId,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { Framing } from '@/domain/library/records';
import { toFramedRect } from '@/domain/masks/framing';
import {
  grown,
  intersection,
  type Rect,
  type Size,
  subtractRects,
} from '@/domain/masks/rect';
import { MaskBox } from './MaskBox';
import type { PaintedMask } from './maskLooks';

/** What a zoomed stage shows of its picture, in the picture's own points. */
export const ZoomedAreaContext = createContext<Rect | null>(null);

/** The sheets overlap by this much, out of sight, so that no seam opens. */
const OVERLAP_PT = 1;
/** How far a box's outlines and mark reach beyond it, on screen. */
const TRIM_PT = 6;

type Placed = ComponentProps<typeof MaskBox> & { id: string };

interface ClippedProps {
  boxes: Placed[];
  area: Rect;
  holes: Rect[];
}

const Clipped = ({ boxes, area, holes }: ClippedProps): ReactElement => {
  const clipId = useId().replace(/\W/g, '');
  const drawn = boxes.map((box) => <MaskBox key={box.id} {...box} />);
  const isClipped = holes.length > 0 && boxes.length > 0;
  const outline = subtractRects(area, holes)
    .map(({ x, y, w, h }) => `M${x} ${y}h${w}v${h}h${-w}z`)
    .join('');
  return (
    <>
      {isClipped ? (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={`M0 0${outline}`} />
          </ClipPath>
        </Defs>
      ) : null}
      <G
        key={String(isClipped)}
        clipPath={isClipped ? `url(#${clipId})` : undefined}
      >
        {drawn}
      </G>
    </>
  );
};

/** `area` of the picture, drawn at `detail` times the screen's resolution. */
const Sheet = ({
  boxes,
  area,
  holes,
  detail,
}: ClippedProps & { detail: number }): ReactElement => {
  const uncovering = boxes.filter((box) => box.look.uncovers);
  const others = boxes.filter((box) => !box.look.uncovers);
  // The phones cut an SVG's size down to whole points.
  const width = Math.ceil(area.w * detail);
  const height = Math.ceil(area.h * detail);
  const transform = [
    { translateX: area.x },
    { translateY: area.y },
    { scale: 1 / detail },
  ];
  return (
    <View aria-hidden style={[styles.sheet, { width, height, transform }]}>
      <Svg width={width} height={height}>
        <G transform={`scale(${detail}) translate(${-area.x} ${-area.y})`}>
          <Clipped
            boxes={others}
            area={area}
            holes={[...holes, ...uncovering]}
          />
          <Clipped boxes={uncovering} area={area} holes={holes} />
        </G>
      </Svg>
    </View>
  );
};

interface Props {
  /** Later ones are drawn on top. */
  masks: readonly PaintedMask[];
  framing: Framing;
  size: Size;
  zoom: number;
}

/**
 * A phone keeps an SVG as a bitmap, which zooming blurs, and one fine enough
 * for 8× would take 64 times the memory. So the part on screen gets a fine
 * sheet of its own, and a coarse one hides the rest until a gesture ends.
 */
export const MaskLayer = ({
  masks,
  framing,
  size: { width, height },
  zoom,
}: Props): ReactElement => {
  const zoomed = useContext(ZoomedAreaContext);
  const boxes = masks.flatMap(({ id, rects, look, label, isMarked }) =>
    rects.map((rect, part): Placed => {
      const { x, y, w, h } = toFramedRect(rect, framing);
      return {
        id: `${id}-${part}`,
        x: x * width,
        y: y * height,
        w: w * width,
        h: h * height,
        look,
        label,
        isMarked: part === 0 && isMarked === true,
        point: 1 / zoom,
      };
    }),
  );
  const whole = { x: 0, y: 0, w: width, h: height };
  const hole = zoomed && grown(zoomed, OVERLAP_PT);
  const fine = hole && grown(hole, OVERLAP_PT);
  const reach = (box: Rect): Rect => grown(box, TRIM_PT / zoom);
  const leavesHole = (box: Rect): boolean =>
    !hole || subtractRects(reach(box), [hole]).length > 0;
  return (
    <>
      <Sheet
        boxes={boxes.filter(leavesHole)}
        area={whole}
        holes={hole ? [hole] : []}
        detail={1}
      />
      {fine ? (
        <Sheet
          boxes={boxes.filter((box) => intersection(reach(box), fine))}
          area={fine}
          holes={[]}
          detail={zoom}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
