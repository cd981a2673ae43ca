import { findLabels } from '@/domain/labels/findLabels';
import type { GreyImage } from '@/domain/labels/greyImage';
import type { Rect } from '@/domain/masks/rect';

/** Half a frame, which leaves the other half for touches and drawing. */
const SLICE_MS = 8;

const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Finds an image's labels in short slices. Once aborted, it gives none. */
export const suggestLabels = async (
  image: GreyImage,
  signal: AbortSignal,
): Promise<Rect[]> => {
  const steps = findLabels(image);
  while (!signal.aborted) {
    const end = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
    await nextTask();
  }
  return [];
};
