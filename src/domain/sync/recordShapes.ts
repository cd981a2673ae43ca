import * as z from 'zod/mini';
import type { Kind, Records } from '@/domain/library/records';

export type Synced<K extends Kind = Kind> = K extends Kind
  ? Omit<Records[K], 'due'>
  : never;

const text = z.string();
const number = z.number();
const maybeText = z.nullable(text);
const maybeNumber = z.nullable(number);
const state = z.enum(['new', 'learning', 'review', 'relearning']);
const rect = z.object({ x: number, y: number, w: number, h: number });

const stamps = {
  id: text,
  createdAt: number,
  updatedAt: number,
  updatedBy: text,
};

const side = z.object({
  text: maybeText,
  imageUris: z.array(text),
  thumbnailUris: z.array(text),
  audioUri: maybeText,
  audioMs: maybeNumber,
  audioPeaks: z.array(number),
  moreAudioUris: z.array(text),
});

// SQLite counts characters, and stops at a NUL.
const fitsDeckName = (name: string): boolean =>
  name !== '' && name[0] !== '\0' && [...name].length <= 80;

/** What the tables accept, so that no arriving record can fail a transaction. */
export const RECORD_SHAPES: { [K in Kind]: z.ZodMiniType<Synced<K>> } = {
  decks: z.object({
    ...stamps,
    name: text.check(z.refine(fitsDeckName)),
    examDate: maybeNumber,
    examSetOn: maybeNumber,
    intensity: z.enum(['light', 'normal', 'intense']),
    hideOthers: z.boolean(),
  }),
  images: z.object({
    ...stamps,
    deckId: text,
    localUri: text,
    thumbnailUri: text,
    width: number,
    height: number,
    source: z.enum(['photo', 'pdf', 'share', 'apkg']),
    pdfPage: maybeNumber,
    position: number,
    awaitingMasks: z.boolean(),
    caption: maybeText,
    covers: z.array(rect),
    crop: z.nullable(rect),
    rotation: z.literal([0, 90, 180, 270]),
  }),
  masks: z.object({
    ...stamps,
    ...rect.shape,
    imageId: text,
    order: number,
    moreRects: z.array(rect),
  }),
  questions: z
    .object({
      ...stamps,
      deckId: text,
      maskId: maybeText,
      front: z.nullable(side),
      state,
      step: number,
      uncappedDue: number,
      intervalDays: number,
      ease: number,
      reps: number,
      lapses: number,
      lastReviewedAt: maybeNumber,
      suspended: z.boolean(),
      ankiGuid: maybeText,
      ankiOrd: maybeNumber,
    })
    .check(z.refine(({ id, maskId, front }) => maskId === (front ? null : id))),
  answerExtras: z
    .object({ ...stamps, ...side.shape, questionId: text })
    .check(z.refine(({ id, questionId }) => id === questionId)),
  reviewLogs: z.object({
    ...stamps,
    questionId: text,
    grade: z.enum(['again', 'hard', 'good', 'easy']),
    reviewedAt: number,
    prevState: state,
    prevInterval: number,
    newInterval: number,
  }),
};
