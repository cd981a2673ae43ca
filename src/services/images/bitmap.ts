import type { ImageFormat } from '@/domain/import/fileKind';
import type { PixelPlan } from '@/domain/import/pixelPlan';
import type { Size } from '@/domain/masks/rect';

/** A temporary file without metadata, which the caller discards. */
interface Encoded {
  url: string;
  bytes: number;
}

/** Decoded, upright pixels. They are large: hold one at a time. */
export interface Bitmap extends Size {
  /** False if JPEG would turn some of it black. */
  isOpaque: boolean;
  encode(plan: PixelPlan, format: ImageFormat): Promise<Encoded>;
  release(): void;
}

export const JPEG_QUALITY = 0.9;
