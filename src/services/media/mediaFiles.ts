export const MEDIA_FOLDER = 'media';

/** Files below the document directory, by paths such as `media/<id>.png`. */
export interface MediaFiles {
  /** The file appears whole or not at all. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `write`, from a temporary file or a blob URL, which is left alone. */
  copyIn(path: string, sourceUrl: string): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** What an image or a player loads. Rejects if the file is missing. */
  url(path: string): Promise<string>;
  /** In bytes; 0 if the file is missing. */
  size(path: string): Promise<number>;
  /** A missing file is no error. */
  remove(path: string): Promise<void>;
  list(): Promise<string[]>;
}

const MEDIA_PATH = new RegExp(`^${MEDIA_FOLDER}/([\\w-]+\\.\\w+)$`);

export const isMediaPath = (path: string): boolean => MEDIA_PATH.test(path);

/** Paths also arrive by sync, so none may lead out of the media folder. */
export const mediaFileName = (path: string): string => {
  const name = MEDIA_PATH.exec(path)?.[1];
  if (!name) throw new Error(`Not a media path: ${path}`);
  return name;
};
