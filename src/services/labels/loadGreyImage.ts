import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { analysisSize, type GreyImage } from '@/domain/labels/greyImage';
import type { Size } from '@/domain/masks/rect';
import { decodeJpeg, JPEG_QUALITY } from './decodeGrey';

export const loadGreyImage = async (
  url: string,
  size: Size,
): Promise<GreyImage> => {
  const context = ImageManipulator.manipulate(url).resize(analysisSize(size));
  const picture = await context.renderAsync();
  const { uri } = await picture.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  picture.release();
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return decodeJpeg(bytes);
};
