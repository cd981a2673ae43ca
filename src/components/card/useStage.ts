import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  type Camera,
  carryCamera,
  fitInside,
  type StageSizes,
  wholePicture,
} from '@/domain/masks/camera';
import type { Rect, Size } from '@/domain/masks/rect';
import { motion, space } from '@/tokens/scales';

export interface StageControl {
  /** All zero until the stage has been measured. */
  sizes: StageSizes;
  /** Live, for worklets. */
  camera: SharedValue<Camera>;
  /** The zoom once a gesture has ended, for rendering. */
  zoom: number;
  /** What shows of a zoomed picture by then, in the picture's own points. */
  zoomedArea: Rect | null;
  /** Call it when a gesture has moved the camera. */
  setZoom: (zoom: number) => void;
  moveTo: (camera: Camera, isAnimated?: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

const MARGIN = 2 * space.sm;
const START: Camera = { x: 0, y: 0, zoom: 1 };

/** The camera for a `ZoomStage` that shows `content`, in any unit. */
export const useStage = ({ width, height }: Size): StageControl => {
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [resting, setResting] = useState(START);
  const camera = useSharedValue(START);

  const sizes = useMemo(() => {
    const room = { width: stage.width - MARGIN, height: stage.height - MARGIN };
    return { stage, picture: fitInside({ width, height }, room) };
  }, [stage, width, height]);

  const moveTo = useCallback(
    (target: Camera, isAnimated = false) => {
      const timing = { duration: motion.swipeMs };
      camera.set(isAnimated ? withTiming({ ...target }, timing) : target);
      setResting(target);
    },
    [camera],
  );

  const setZoom = useCallback(
    (zoom: number) => setResting({ ...camera.get(), zoom }),
    [camera],
  );

  const zoomedArea = useMemo(() => {
    const { x, y, zoom } = resting;
    if (zoom === 1) return null;
    const { width: w, height: h } = stage;
    return { x: -x / zoom, y: -y / zoom, w: w / zoom, h: h / zoom };
  }, [resting, stage]);

  // A stage that only changes size goes on showing the same part.
  const shown = useRef({ sizes, width, height });
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = { sizes, width, height };
    const isSamePicture =
      before.width === width &&
      before.height === height &&
      before.sizes.picture.width > 0;
    moveTo(
      isSamePicture
        ? carryCamera(camera.get(), before.sizes, sizes)
        : wholePicture(sizes),
    );
  }, [camera, moveTo, sizes, width, height]);

  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // On web a screen that another one covers measures as nothing.
    if (width === 0 || height === 0) return;
    setStage((known) =>
      known.width === width && known.height === height
        ? known
        : { width, height },
    );
  }, []);

  const { zoom } = resting;
  return { sizes, camera, zoom, zoomedArea, setZoom, moveTo, onLayout };
};
