import sharp from 'sharp';
import { analysisSize, type GreyImage } from '@/domain/labels/greyImage';
import type { Size } from '@/domain/masks/rect';
import { decodeJpeg, JPEG_QUALITY } from '@/services/labels/decodeGrey';

export interface Picture {
  size: Size;
  grey: GreyImage;
}

/** What `loadGreyImage` does on a phone, with sharp for the native resize. */
export const readGrey = async (source: string | Buffer): Promise<Picture> => {
  const image = sharp(source).autoOrient();
  const size = (await image.metadata()).autoOrient;
  const bytes = await image
    .resize({ ...analysisSize(size), fit: 'fill', kernel: 'linear' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 100 * JPEG_QUALITY })
    .toBuffer();
  return { size, grey: decodeJpeg(bytes) };
};
