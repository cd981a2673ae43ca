import { FREE_QUESTIONS } from '@/domain/quota/quota';
import { localDay, localMidnight, nextMidnight } from '@/domain/schedule/day';
import type { Reader } from './reader';

/**
 * A common table `studyable`, for after WITH: every question, or the first 300
 * on the free tier. Suspended ones are still in it.
 */
export const studyableTable = async (sql: Reader): Promise<string> => {
  const [row] = await sql.all<{ isPro: number }>(
    'SELECT isPro FROM entitlement',
  );
  return row?.isPro
    ? 'studyable AS NOT MATERIALIZED (SELECT * FROM questions)'
    : `studyable AS MATERIALIZED (
        SELECT q.* FROM questions q INDEXED BY questionsByAge
        LEFT JOIN masks m ON m.id = q.maskId
        ORDER BY q.createdAt, m."order", q.id LIMIT ${FREE_QUESTIONS})`;
};

/**
 * Conditions on a question `q` of a deck `d`, each answered from one index.
 * `reviewDue` is `effectiveDue` in SQL: a capped date is never the later one.
 */
export const dueConditions = (
  now: number,
): Record<'inDeck' | 'reviewDue' | 'stepDue', string> => {
  const today = localDay(now);
  return {
    inDeck: 'q.deckId = d.id AND q.suspended = 0',
    reviewDue: `q.state = 'review' AND q.due <= ${today}
      AND (q.uncappedDue <= ${today} OR d.examDate >= ${today})`,
    stepDue: `q.state IN ('learning', 'relearning')
      AND q.due < ${nextMidnight(now)}`,
  };
};

/** A common table `started`: the deck of each question first graded today. */
export const startedTodayTable = (now: number): string =>
  `started AS MATERIALIZED (
    SELECT deckId FROM questions WHERE id IN (
      SELECT questionId FROM reviewLogs WHERE prevState = 'new'
        AND reviewedAt >= ${localMidnight(localDay(now))}
        AND reviewedAt < ${nextMidnight(now)}))`;
