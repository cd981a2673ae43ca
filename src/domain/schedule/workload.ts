import { countOf } from '@/utils/countOf';
import { type Day, daysBetween } from './day';

export const NEW_PER_DAY = 20;

export interface DeckCounts {
  /** Every question, suspended and over the free limit too. */
  total: number;
  /** New questions that can be studied. */
  fresh: number;
  /** Questions already started that fall due by the end of today. */
  due: number;
  learned: number;
  /** New questions first graded today. */
  startedToday: number;
}

export const newLeftToday = (
  counts: Pick<DeckCounts, 'fresh' | 'startedToday'>,
): number =>
  Math.min(counts.fresh, Math.max(0, NEW_PER_DAY - counts.startedToday));

export const dueToday = (counts: DeckCounts): number =>
  counts.due + newLeftToday(counts);

/** Negative once the exam has passed; null without one. */
export const daysLeft = (examDate: Day | null, today: Day): number | null =>
  examDate === null ? null : daysBetween(today, examDate);

export const describeExam = (days: number | null): string => {
  if (days === null) return 'No exam date';
  if (days < 0) return 'Exam passed';
  if (days === 0) return 'Exam today';
  return days === 1 ? 'Exam tomorrow' : `Exam in ${countOf(days, 'day')}`;
};

/** New questions that the daily limit would leave unseen on exam day. */
export const newOutOfReach = (
  counts: DeckCounts,
  days: number | null,
): number => {
  if (days === null || days < 0) return 0;
  const reach = newLeftToday(counts) + NEW_PER_DAY * Math.max(0, days - 1);
  return Math.max(0, counts.fresh - reach);
};

interface Workload {
  examDate: Day | null;
  counts: DeckCounts;
}

/** The deck with the nearest exam, or else the most due. */
export const mostPressing = <Item extends Workload>(
  decks: readonly Item[],
  today: Day,
): Item | undefined => {
  const examDay = ({ examDate }: Item): number =>
    examDate !== null && examDate >= today ? examDate : Number.MAX_SAFE_INTEGER;
  return [...decks].sort(
    (a, b) =>
      examDay(a) - examDay(b) || dueToday(b.counts) - dueToday(a.counts),
  )[0];
};
