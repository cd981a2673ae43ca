import sharp from 'sharp';
import { analysisSize, type GreyImage } from '@/domain/labels/greyImage';
import type { Size } from '@/domain/masks/rect';
import {
  JPEG_QUALITY,
  readStrips,
  stripFormat,
} from '@/services/labels/readStrips';

/** What `loadGreyImage` does on a phone, with sharp for the native steps. */
export const readGrey = async (
  path: string,
): Promise<{ size: Size; grey: GreyImage }> => {
  const image = sharp(path).autoOrient();
  const size = (await image.metadata()).autoOrient;
  const small = analysisSize(size);
  const format = stripFormat(path);
  const rgba = await image
    .resize({ ...small, fit: 'fill', kernel: 'linear' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  const grey = await readStrips(small, format, (top, height) => {
    const strip = sharp(rgba, { raw: { ...small, channels: 4 } }).extract({
      left: 0,
      top,
      width: small.width,
      height,
    });
    return (
      format === 'png'
        ? strip.png()
        : strip
            .flatten({ background: 'white' })
            .jpeg({ quality: 100 * JPEG_QUALITY })
    ).toBuffer();
  });
  return { size, grey };
};
