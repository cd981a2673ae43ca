import {
  type Camera,
  keepInView,
  type StageSizes,
  wholePicture,
} from '@/domain/masks/camera';
import { boundingRect, type Rect } from '@/domain/masks/rect';

// A label thinner than the first is hard to read; it is brought to the second.
const SMALL_PT = 14;
const READABLE_PT = 20;
// The rest of the stage is kept for what the label points at.
const MOST_OF_STAGE = 0.5;
const MOST_ZOOM = 5;
const LEAST_WORTHWHILE_ZOOM = 1.2;

/** How a question opens. `rects` are in fractions of the shown picture. */
export const openingCamera = (
  rects: readonly Rect[],
  sizes: StageSizes,
): Camera => {
  const { stage, picture } = sizes;
  const thinnest = Math.min(
    ...rects.map(({ w, h }) => Math.min(w * picture.width, h * picture.height)),
  );
  const { x, y, w, h } = boundingRect(rects);
  const zoom = Math.min(
    MOST_ZOOM,
    READABLE_PT / thinnest,
    (stage.width * MOST_OF_STAGE) / (w * picture.width),
    (stage.height * MOST_OF_STAGE) / (h * picture.height),
  );
  const isWorthwhile = thinnest < SMALL_PT && zoom >= LEAST_WORTHWHILE_ZOOM;
  if (!isWorthwhile) return wholePicture(sizes);
  const [width, height] = [picture.width * zoom, picture.height * zoom];
  return keepInView(
    {
      zoom,
      x:
        width < stage.width
          ? (stage.width - width) / 2
          : stage.width / 2 - (x + w / 2) * width,
      y:
        height < stage.height
          ? (stage.height - height) / 2
          : stage.height / 2 - (y + h / 2) * height,
    },
    sizes,
  );
};
