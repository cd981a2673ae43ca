import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE } from '@/domain/import/limits';
import { type Bitmap, JPEG_QUALITY } from './bitmap';

const render = (context: ImageManipulatorContext): Promise<ImageRef> =>
  context.renderAsync().finally(() => context.release());

// The manipulator alone would hold all 190 MB of a 48-megapixel photo.
const loadShrunk = async (url: string): Promise<ImageRef> => {
  const loaded = await Image.loadAsync(url, {
    maxWidth: MAX_IMAGE_EDGE,
    maxHeight: MAX_IMAGE_EDGE,
  });
  try {
    // An animation is no bitmap; from its file the first frame is taken.
    return await render(
      ImageManipulator.manipulate(loaded.isAnimated ? url : loaded),
    );
  } finally {
    loaded.release();
  }
};

export const decodeBitmap = async (
  url: string,
  mayBeTransparent: boolean,
): Promise<Bitmap> => {
  const whole = await loadShrunk(url);
  return {
    width: whole.width,
    height: whole.height,
    isOpaque: !mayBeTransparent,
    release: () => whole.release(),
    encode: async ({ crop, scaled, rotation }, format) => {
      const context = ImageManipulator.manipulate(whole);
      if (crop.width < whole.width || crop.height < whole.height)
        context.crop(crop);
      if (scaled.width < crop.width || scaled.height < crop.height)
        context.resize(scaled);
      if (rotation) context.rotate(rotation);
      const image = await render(context);
      const { uri } = await image
        .saveAsync({
          format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
          compress: JPEG_QUALITY,
        })
        .finally(() => image.release());
      return { url: uri, bytes: new File(uri).size };
    },
  };
};
