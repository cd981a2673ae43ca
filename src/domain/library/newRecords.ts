import { newSchedule } from '@/domain/schedule/scheduler';
import type { Fields, ImageItem } from './records';

export type StoredPicture = Pick<
  ImageItem,
  'localUri' | 'thumbnailUri' | 'width' | 'height'
>;

export const newDeck = (id: string, name: string): Fields<'decks'> => ({
  id,
  name,
  examDate: null,
  examSetOn: null,
  intensity: 'normal',
  hideOthers: false,
});

export const newImage = (
  fields: StoredPicture &
    Pick<ImageItem, 'id' | 'deckId' | 'source' | 'position'>,
): Fields<'images'> => ({
  pdfPage: null,
  awaitingMasks: true,
  caption: null,
  covers: [],
  crop: null,
  rotation: 0,
  ...fields,
});

export const newQuestion = (
  maskId: string,
  deckId: string,
  placeInLine: number,
): Fields<'questions'> => ({
  ...newSchedule(placeInLine),
  id: maskId,
  maskId,
  deckId,
  front: null,
  suspended: false,
  ankiGuid: null,
  ankiOrd: null,
});
