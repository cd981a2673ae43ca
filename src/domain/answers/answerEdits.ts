import type { StoredPicture } from '@/domain/library/newRecords';
import type { SideContent } from '@/domain/library/records';

/** The fields to change, given the answer as it is by then. */
export type AnswerEdit = (answer: SideContent) => Partial<SideContent>;

export type Recording = Pick<
  SideContent,
  'audioUri' | 'audioMs' | 'audioPeaks'
>;

const rearrange =
  (change: (paths: string[]) => string[]): AnswerEdit =>
  ({ imageUris, thumbnailUris }) => ({
    imageUris: change(imageUris),
    thumbnailUris: change(thumbnailUris),
  });

export const addImage =
  ({ localUri, thumbnailUri }: StoredPicture): AnswerEdit =>
  ({ imageUris, thumbnailUris }) => ({
    imageUris: [...imageUris, localUri],
    thumbnailUris: [...thumbnailUris, thumbnailUri],
  });

export const removeImage = (index: number): AnswerEdit =>
  rearrange((paths) => paths.filter((_, at) => at !== index));

export const moveImage = (from: number, to: number): AnswerEdit =>
  rearrange((paths) => {
    const moved = [...paths];
    moved.splice(to, 0, ...moved.splice(from, 1));
    return moved;
  });

/** It takes the place of every sound that the answer had. */
export const setRecording =
  (recording: Recording): AnswerEdit =>
  () => ({ ...recording, moreAudioUris: [] });

export const removeRecording: AnswerEdit = setRecording({
  audioUri: null,
  audioMs: null,
  audioPeaks: [],
});
