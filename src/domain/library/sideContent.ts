import type { SideContent } from './records';

export const EMPTY_SIDE: SideContent = {
  text: null,
  imageUris: [],
  thumbnailUris: [],
  audioUri: null,
  audioMs: null,
  audioPeaks: [],
  moreAudioUris: [],
};

/** Every file that a side names. */
export const sideMedia = (side: SideContent): string[] => [
  ...side.imageUris,
  ...side.thumbnailUris,
  ...(side.audioUri ? [side.audioUri] : []),
  ...side.moreAudioUris,
];

export const hasContent = (side: SideContent): boolean =>
  Boolean(side.text?.trim()) || sideMedia(side).length > 0;
