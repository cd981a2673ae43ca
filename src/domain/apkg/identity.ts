import type { Question } from '@/domain/library/records';

const OURS = /^coverslip\d*:/;

/**
 * Names an Anki card wherever it travels. Each question is exported as a note
 * of its own with this as its guid, so a card keeps its key on a round trip.
 */
export const cardKey = (guid: string, ord: number): string =>
  ord === 0 && OURS.test(guid) ? guid : `coverslip${ord}:${guid}`;

export const questionKey = ({
  id,
  ankiGuid,
  ankiOrd,
}: Pick<Question, 'id' | 'ankiGuid' | 'ankiOrd'>): string =>
  ankiGuid === null ? `coverslip:${id}` : cardKey(ankiGuid, ankiOrd ?? 0);
