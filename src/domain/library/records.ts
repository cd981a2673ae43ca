import type { Rect } from '@/domain/masks/rect';
import type { Day } from '@/domain/schedule/day';

export type Intensity = 'light' | 'normal' | 'intense';
type ImageSource = 'photo' | 'pdf' | 'share' | 'apkg';
export type QuestionState = 'new' | 'learning' | 'review' | 'relearning';
export type Grade = 'again' | 'hard' | 'good' | 'easy';
/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

/** On every record that syncs. Times are epoch milliseconds. */
export interface Stamps {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** The device that wrote last; it settles ties in `updatedAt`. */
  updatedBy: string;
}

export interface Deck extends Stamps {
  name: string;
  examDate: Day | null;
  examSetOn: Day | null;
  intensity: Intensity;
  hideOthers: boolean;
}

/** How an image is shown: cropped first, then turned. */
export interface Framing {
  crop: Rect | null;
  rotation: Rotation;
}

/** Every `…Uri` here is a path below the document directory. */
export interface ImageItem extends Stamps, Framing {
  deckId: string;
  localUri: string;
  thumbnailUri: string;
  width: number;
  height: number;
  source: ImageSource;
  pdfPage: number | null;
  position: number;
  awaitingMasks: boolean;
  caption: string | null;
  /** Opaque boxes that ask nothing. */
  covers: Rect[];
}

/** In the coordinates of the stored image, whatever its framing. */
export interface MaskShape extends Rect {
  id: string;
  order: number;
  /** Further boxes that hide and reveal with this one. */
  moreRects: Rect[];
}

export interface Mask extends Stamps, MaskShape {
  imageId: string;
}

/** What one side of a card carries besides its picture. */
export interface SideContent {
  text: string | null;
  imageUris: string[];
  /** One for each of `imageUris`; the image itself where there is no copy. */
  thumbnailUris: string[];
  audioUri: string | null;
  audioMs: number | null;
  /** Levels from 0 to 1; empty for imported audio. */
  audioPeaks: number[];
  /** An imported side can have several sounds. */
  moreAudioUris: string[];
}

export interface Schedule {
  state: QuestionState;
  step: number;
  /**
   * A `Day` in the review state, and an instant on a minute step. For a new
   * question it is only its place in line.
   */
  uncappedDue: number;
  intervalDays: number;
  ease: number;
  reps: number;
  lapses: number;
  lastReviewedAt: number | null;
}

/** A mask's question has the mask's id. A basic card has a `front` instead. */
export interface Question extends Stamps, Schedule {
  deckId: string;
  maskId: string | null;
  front: SideContent | null;
  /** `uncappedDue` after the exam cap. Derived on each device, never synced. */
  due: number;
  suspended: boolean;
  ankiGuid: string | null;
  ankiOrd: number | null;
}

/**
 * It has its question's id, and is emptied rather than deleted: a deleted id
 * can never be used again.
 */
export interface AnswerExtra extends Stamps, SideContent {
  questionId: string;
}

export interface ReviewLog extends Stamps {
  questionId: string;
  grade: Grade;
  reviewedAt: number;
  prevState: QuestionState;
  prevInterval: number;
  newInterval: number;
}

/** The records that sync, by table. */
export interface Records {
  decks: Deck;
  images: ImageItem;
  masks: Mask;
  questions: Question;
  answerExtras: AnswerExtra;
  reviewLogs: ReviewLog;
}

export type Kind = keyof Records;

/** What a caller supplies; the write path adds the rest. */
export type Fields<K extends Kind> = Omit<
  Records[K],
  'createdAt' | 'updatedAt' | 'updatedBy' | 'due'
> & { createdAt?: number };
