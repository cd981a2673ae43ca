import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { framedSize } from '@/domain/masks/framing';
import type { Library } from '@/services/library/library';
import type { ApkgParts } from './apkgParts';

export const deviceRedraw =
  (library: Library): ApkgParts['redraw'] =>
  async (picture, longEdge) => {
    const { crop, rotation, width, height } = picture;
    const context = ImageManipulator.manipulate(
      await library.files.url(picture.path),
    );
    if (crop) {
      context.crop({
        originX: Math.floor(crop.x * width),
        originY: Math.floor(crop.y * height),
        width: Math.max(1, Math.floor(crop.w * width)),
        height: Math.max(1, Math.floor(crop.h * height)),
      });
    }
    if (rotation) context.rotate(rotation);
    const size = framedSize(picture);
    if (Math.max(size.width, size.height) > longEdge) {
      context.resize(
        size.width > size.height ? { width: longEdge } : { height: longEdge },
      );
    }
    const image = await context.renderAsync();
    const isPhoto = picture.path.endsWith('.jpg');
    const saved = await image.saveAsync({
      format: isPhoto ? SaveFormat.JPEG : SaveFormat.PNG,
      compress: 0.9,
    });
    image.release();
    context.release();
    const path = library.newMediaPath(isPhoto ? 'jpg' : 'png');
    await library.files.copyIn(path, saved.uri);
    return { path, width: saved.width, height: saved.height };
  };
