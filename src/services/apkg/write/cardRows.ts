import { FIELD_SEPARATOR } from '@/domain/apkg/ankiRows';
import {
  BASIC_TYPE_ID,
  DECK_ID,
  OCCLUSION_TYPE_ID,
} from '@/domain/apkg/emptyCollection';
import { writeExactCard } from '@/domain/apkg/exactValues';
import { writeField, writeText } from '@/domain/apkg/fields';
import { questionKey } from '@/domain/apkg/identity';
import { occlusionFields } from '@/domain/apkg/maskFields';
import {
  historyToAnki,
  scheduleToAnki,
  toSeconds,
  uniqueIds,
} from '@/domain/apkg/scheduleToAnki';
import type { Mask } from '@/domain/library/records';
import { localDay } from '@/domain/schedule/day';
import { effectiveDue } from '@/domain/schedule/examCap';
import { STEP_PLANS } from '@/domain/schedule/scheduler';
import type { SqlValue } from '@/services/database/connection';
import type { DeckSnapshot, ExportedCard } from './deckSnapshot';
import type { CardMedia } from './exportMedia';

/** One question as Anki's rows, each with its values in the schema's order. */
export interface CardRows {
  note: SqlValue[];
  card: SqlValue[];
  reviews: SqlValue[][];
  /** No less than the rows take in a database. */
  bytes: number;
}

type Masked = NonNullable<ExportedCard['masked']>;

const ROW_BYTES = 100;
// Up to three bytes a character, and SQLite may leave half a page unused.
const BYTES_PER_CHARACTER = 4;

const exactValues = ({
  question,
  answer,
  history,
  masked,
}: ExportedCard): string =>
  writeExactCard({
    firstOnImage: masked && questionKey(masked.first),
    reviewDay: question.state === 'review' ? question.uncappedDue : undefined,
    stepEndsAt: question.state in STEP_PLANS ? question.uncappedDue : undefined,
    intervalDays: question.intervalDays,
    ease: question.ease,
    lastReviewedAt: question.lastReviewedAt,
    intervals: history.flatMap((review) => [
      review.prevInterval,
      review.newInterval,
    ]),
    audio: answer?.audioUri
      ? { audioMs: answer.audioMs, audioPeaks: answer.audioPeaks }
      : undefined,
  });

/** Call the result once for each of the snapshot's cards, in order. */
export const cardRowWriter = (
  { deck, cards, maskDeletedAt }: DeckSnapshot,
  now: number,
): ((card: ExportedCard, media: CardMedia) => CardRows) => {
  const line = cards
    .map(({ question }) => question)
    .filter(({ state }) => state === 'new')
    .sort((a, b) => a.uncappedDue - b.uncappedDue);
  const positions = new Map(line.map(({ id }, index) => [id, index + 1]));
  const today = localDay(now);
  const claimReviewId = uniqueIds();
  let nextId = Math.min(deck.createdAt, now - cards.length);
  let current:
    | { siblings: Mask[]; fieldOf(maskId: string): string; changedAt: number }
    | undefined;

  const onImage = ({
    image,
    siblings,
  }: Masked): NonNullable<typeof current> => {
    if (current?.siblings === siblings) return current;
    const shapesChangedAt = siblings.reduce(
      (latest, mask) => Math.max(latest, mask.updatedAt),
      maskDeletedAt,
    );
    current = {
      siblings,
      fieldOf: occlusionFields(image, siblings, deck.hideOthers),
      changedAt: Math.max(
        image.updatedAt,
        deck.updatedAt,
        deck.hideOthers ? shapesChangedAt : 0,
      ),
    };
    return current;
  };

  return (exported, { picture, front, answer }) => {
    const { question, history, masked } = exported;
    const id = nextId++;
    const fields = masked
      ? [
          onImage(masked).fieldOf(masked.mask.id),
          `<img src="${picture?.name}">`,
          writeText(masked.image.caption ?? ''),
          writeField(answer),
          '',
        ]
      : [writeField(front), writeField(answer)];
    // Anki replaces a note only with a newer one, so its own edits last until
    // the content changes here.
    const mod = toSeconds(
      Math.max(
        question.createdAt,
        exported.answer?.updatedAt ?? 0,
        ...(masked ? [masked.mask.updatedAt, onImage(masked).changedAt] : []),
      ),
    );
    const flds = fields.join(FIELD_SEPARATOR);
    const data = exactValues(exported);
    const typeId = masked ? OCCLUSION_TYPE_ID : BASIC_TYPE_ID;

    const reviews = historyToAnki(history, question.ease, claimReviewId);
    const due =
      positions.get(question.id) ?? effectiveDue(question, deck, today);
    const plan = scheduleToAnki(question, due, reviews.at(-1)?.[0] ?? null);
    return {
      // Anki works out the sort field and its checksum as it imports.
      note: [
        id,
        questionKey(question),
        typeId,
        mod,
        0,
        '',
        flds,
        '',
        0,
        0,
        data,
      ],
      card: [
        ...[id, id, DECK_ID, 0, toSeconds(question.updatedAt), 0],
        ...[plan.type, plan.queue, plan.due, plan.ivl, plan.factor],
        ...[
          plan.reps,
          plan.lapses,
          plan.left,
          plan.odue,
          plan.odid,
          0,
          plan.data,
        ],
      ],
      reviews: reviews.map(([at, ease, ivl, lastIvl, factor, type]) => [
        at,
        id,
        0,
        ease,
        ivl,
        lastIvl,
        factor,
        0,
        type,
      ]),
      bytes:
        (flds.length + data.length) * BYTES_PER_CHARACTER +
        (reviews.length + 3) * ROW_BYTES,
    };
  };
};
