import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  type Camera,
  fitInside,
  type StageSizes,
  wholePicture,
} from '@/domain/masks/camera';
import type { Size } from '@/domain/masks/rect';
import { motion, space } from '@/tokens/scales';

export interface StageControl {
  /** All zero until the stage has been measured. */
  sizes: StageSizes;
  /** Live, for worklets. */
  camera: SharedValue<Camera>;
  /** The zoom once a gesture has ended, for rendering. */
  zoom: number;
  setZoom: (zoom: number) => void;
  moveTo: (camera: Camera, isAnimated?: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

const MARGIN = 2 * space.sm;

/** The camera for a `ZoomStage` that shows `content`, in any unit. */
export const useStage = ({ width, height }: Size): StageControl => {
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const camera = useSharedValue<Camera>({ x: 0, y: 0, zoom: 1 });

  const sizes = useMemo(() => {
    const room = { width: stage.width - MARGIN, height: stage.height - MARGIN };
    return { stage, picture: fitInside({ width, height }, room) };
  }, [stage, width, height]);

  const moveTo = useCallback(
    (target: Camera, isAnimated = false) => {
      const timing = { duration: motion.swipeMs };
      camera.set(isAnimated ? withTiming({ ...target }, timing) : target);
      setZoom(target.zoom);
    },
    [camera],
  );

  useLayoutEffect(() => moveTo(wholePicture(sizes)), [moveTo, sizes]);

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

  return { sizes, camera, zoom, setZoom, moveTo, onLayout };
};
