import { imageMeta } from 'image-meta';
import type { Size } from '@/domain/masks/rect';

export interface PictureFacts extends Size {
  extension: string;
  /** Its pixels are stored turned or mirrored; the size here is as shown. */
  isTurned: boolean;
}

const FIRST_SIDEWAYS_ORIENTATION = 5;

/** From the bytes alone, since names lie. Null if they are no picture. */
export const pictureFacts = (bytes: Uint8Array): PictureFacts | null => {
  try {
    const { type, width, height, orientation = 1 } = imageMeta(bytes);
    if (!type || !(width > 0 && height > 0)) return null;
    const size =
      orientation >= FIRST_SIDEWAYS_ORIENTATION
        ? { width: height, height: width }
        : { width, height };
    return { ...size, extension: type, isTurned: orientation > 1 };
  } catch {
    return null;
  }
};
