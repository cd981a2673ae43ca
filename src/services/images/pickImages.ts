import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { MAX_IMAGES_AT_ONCE } from '@/domain/import/limits';
import type { Picked } from './sourceFile';

const isDenial = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  /PERMISSION/.test(String(error.code));

/** In the order picked. The system picker needs no permission, so none is asked. */
export const pickImages = async (
  limit = MAX_IMAGES_AT_ONCE,
): Promise<Picked> => {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
      // The files as they are: they are re-encoded once, when stored.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    if (!assets?.length) return { status: 'cancelled' };
    const files = assets.map(({ uri, fileName }, index) => ({
      url: uri,
      name: fileName ?? `Image ${index + 1}`,
    }));
    return { status: 'picked', files };
  } catch (error) {
    if (isDenial(error)) return { status: 'denied' };
    throw error;
  }
};
