import { File, FileMode, Paths } from 'expo-file-system';
import { HEAD_BYTES } from '@/domain/import/fileKind';

export const peekFile = async (
  url: string,
): Promise<{ head: Uint8Array; size: number }> => {
  const file = new File(url);
  // `slice` would read the whole file.
  const handle = file.open(FileMode.ReadOnly);
  try {
    return {
      head: handle.readBytes(Math.min(HEAD_BYTES, file.size)),
      size: file.size,
    };
  } finally {
    handle.close();
  }
};

/** Deletes a temporary copy. Whatever is outside the cache is not ours. */
export const discardFile = (url: string): void => {
  const file = new File(url);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
};
