import { decode } from 'jpeg-js';
import { type GreyImage, rgbaToGrey } from '@/domain/labels/greyImage';

export const JPEG_QUALITY = 0.9;

export const decodeJpeg = (bytes: Uint8Array): GreyImage => {
  const decoded = decode(bytes, { useTArray: true });
  return rgbaToGrey(decoded.data, decoded);
};
