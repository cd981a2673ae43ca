import { Directory, File, Paths } from 'expo-file-system';
import type { SourceFile } from '@/services/images/sourceFile';
import { isDiskFull } from '@/utils/problems';
import type { Share } from './shareInbox';

// A share is a folder of files named 0, 1, 2… and, written last, this list.
const LIST = 'list.json';

interface Entry {
  name: string;
  /** False if the sending app gave nothing; it stays listed, to be named. */
  isCopied: boolean;
}

// Not in the cache: a waiting share must outlast the app being closed.
const root = (): Directory => new Directory(Paths.document, 'shares');

const remove = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

const shareIn = (folder: Directory, entries: Entry[]): Share => ({
  files: entries.flatMap(({ name, isCopied }, index) => {
    const file = new File(folder, String(index));
    return isCopied && !file.exists ? [] : { url: file.uri, name };
  }),
  forget: ({ url }) => remove(new File(url)),
  close: () => remove(folder),
});

const copyTo = async (target: File, url: string): Promise<boolean> => {
  try {
    await new File(url).copy(target);
    return true;
  } catch (error) {
    if (isDiskFull(error)) throw error;
    return false;
  }
};

export const keepShare = async (
  files: SourceFile[],
  now: number,
): Promise<Share> => {
  const folder = new Directory(root(), String(now));
  folder.create({ intermediates: true });
  try {
    const entries: Entry[] = [];
    for (const [index, { url, name }] of files.entries()) {
      entries.push({
        name,
        isCopied: await copyTo(new File(folder, String(index)), url),
      });
    }
    const partial = new File(folder, 'partial');
    partial.write(JSON.stringify(entries));
    await partial.move(new File(folder, LIST));
    return shareIn(folder, entries);
  } catch (error) {
    remove(folder);
    throw error;
  }
};

/** What earlier runs left unimported, oldest first. */
export const keptShares = (): Share[] => {
  if (!root().exists) return [];
  const names = root()
    .list()
    .map(({ name }) => name)
    .sort();
  return names.flatMap((name) => {
    const folder = new Directory(root(), name);
    const list = new File(folder, LIST);
    const share = shareIn(
      folder,
      list.exists ? JSON.parse(list.textSync()) : [],
    );
    if (share.files.length > 0) return share;
    share.close();
    return [];
  });
};
