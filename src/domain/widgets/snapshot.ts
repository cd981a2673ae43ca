import type { Day } from '@/domain/schedule/day';
import {
  type DeckCounts,
  daysLeft,
  describeExam,
  dueToday,
  mostPressing,
} from '@/domain/schedule/workload';
import { plural } from '@/utils/countOf';

/** No app code runs at midnight, so this many days are written ahead. */
export const DAYS_AHEAD = 30;

export interface WidgetSnapshot {
  deckName: string;
  daysLeft: number | null;
  dueToday: number;
  updatedAt: number;
}

/** One snapshot a day from `firstDay` on; none without a deck. */
export interface WidgetTimeline {
  firstDay: Day;
  snapshots: WidgetSnapshot[];
}

/** The words on a widget. Empty, never null: iOS cannot store a null. */
export interface WidgetFace {
  title: string;
  days: string;
  daysCaption: string;
  due: string;
}

export const takeSnapshot = (
  decks: readonly { name: string; examDate: Day | null; counts: DeckCounts }[],
  day: Day,
  updatedAt: number,
): WidgetSnapshot | null => {
  const deck = mostPressing(decks, day);
  if (!deck) return null;
  return {
    deckName: deck.name,
    daysLeft: daysLeft(deck.examDate, day),
    dueToday: dueToday(deck.counts),
    updatedAt,
  };
};

/** What to show `dayIndex` days into the timeline. */
export const faceAfter = (
  snapshots: readonly WidgetSnapshot[],
  dayIndex: number,
): WidgetFace => {
  // Flying west can put the calendar a day before the first.
  const snapshot = snapshots[Math.max(0, dayIndex)];
  if (!snapshot) {
    const daysCaption =
      snapshots.length > 0 ? 'Open the app to update' : 'No decks yet';
    return { title: 'Coverslip', days: '', daysCaption, due: '' };
  }
  const days = snapshot.daysLeft;
  const isCounting = days !== null && days > 0;
  return {
    title: snapshot.deckName,
    days: isCounting ? String(days) : '',
    daysCaption: isCounting
      ? `${plural(days, 'day')} left`
      : describeExam(days),
    due: snapshot.dueToday.toLocaleString(),
  };
};
