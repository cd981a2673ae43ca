import type { Bitmap } from './bitmap';
import { wrapImageBitmap } from './canvasBitmap.web';
import { blobAt } from './scratchFiles.web';

export const decodeBitmap = async (url: string): Promise<Bitmap> =>
  wrapImageBitmap(await createImageBitmap(await blobAt(url)));
