import { MAX_IMAGES_AT_ONCE } from '@/domain/import/limits';
import { pickDocuments } from './pickDocuments';
import type { Picked } from './sourceFile';

// On web the image picker drops the whole choice over one file that is no image.
export const pickImages = (limit = MAX_IMAGES_AT_ONCE): Promise<Picked> =>
  pickDocuments('image/*', limit > 1);
