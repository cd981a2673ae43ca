import { type MediaFiles, mediaFileName } from '@/services/media/mediaFiles';

export const memoryFiles = (disk: Map<string, Uint8Array>): MediaFiles => {
  const read = async (path: string): Promise<Uint8Array> => {
    const bytes = disk.get(path);
    if (!bytes) throw new Error(`Missing file: ${path}`);
    return bytes;
  };
  const write = async (path: string, bytes: Uint8Array): Promise<void> => {
    mediaFileName(path);
    disk.set(path, bytes);
  };
  return {
    read,
    write,
    copyIn: async (path, dataUrl) =>
      write(path, new Uint8Array(await (await fetch(dataUrl)).arrayBuffer())),
    url: async (path) =>
      `data:;base64,${Buffer.from(await read(path)).toString('base64')}`,
    size: async (path) => disk.get(path)?.length ?? 0,
    remove: async (path) => {
      disk.delete(path);
    },
    list: async () => [...disk.keys()],
  };
};
