import type { Size } from '@/domain/masks/rect';
import { type Bitmap, JPEG_QUALITY } from './bitmap';

/** Runs `use` on white pixels that are freed afterwards, not when collected. */
export const withWhiteCanvas = async <Result>(
  { width, height }: Size,
  use: (context: CanvasRenderingContext2D) => Promise<Result>,
): Promise<Result> => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  // It is read back at once, so a trip to the graphics card would be wasted.
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error('the browser is out of memory');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return use(context).finally(() => {
    canvas.width = 0;
  });
};

export const wrapImageBitmap = (pixels: ImageBitmap): Bitmap => ({
  width: pixels.width,
  height: pixels.height,
  isOpaque: true,
  release: () => pixels.close(),
  encode: ({ crop, scaled, rotation, result }, format) =>
    withWhiteCanvas(result, async (context) => {
      context.imageSmoothingQuality = 'high';
      context.translate(result.width / 2, result.height / 2);
      context.rotate((rotation * Math.PI) / 180);
      context.drawImage(
        pixels,
        crop.originX,
        crop.originY,
        crop.width,
        crop.height,
        -scaled.width / 2,
        -scaled.height / 2,
        scaled.width,
        scaled.height,
      );
      const blob = await new Promise<Blob | null>((resolve) =>
        context.canvas.toBlob(
          resolve,
          format === 'png' ? 'image/png' : 'image/jpeg',
          JPEG_QUALITY,
        ),
      );
      if (!blob) throw new Error('the browser could not encode the image');
      return { url: URL.createObjectURL(blob), bytes: blob.size };
    }),
});
