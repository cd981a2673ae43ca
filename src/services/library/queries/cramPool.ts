import type { CramPool } from '@/domain/cram/setup';
import { findRecord } from '../tables';
import type { Reader } from './reader';
import { studyableTable } from './studyable';

export const loadCramPool = async (
  sql: Reader,
  deckId: string,
): Promise<CramPool> => {
  const deck = await findRecord(sql, 'decks', deckId);
  // One JSON text: thousands of rows cross from SQLite far slower.
  const [row] = await sql.all<{ cards: string; total: number }>(
    `WITH ${await studyableTable(sql)}
     SELECT json_group_array(json_array(id, imageId, isNew)) AS cards,
       (SELECT count(*) FROM questions WHERE deckId = ?1 AND suspended = 0)
         AS total
     FROM (
       SELECT q.id, m.imageId, q.state = 'new' AS isNew FROM studyable q
       LEFT JOIN masks m ON m.id = q.maskId
       LEFT JOIN images i ON i.id = m.imageId
       WHERE q.deckId = ?1 AND q.suspended = 0
       ORDER BY i.position NULLS LAST)`,
    [deckId],
  );
  const rows: [string, string | null, number][] = JSON.parse(
    row?.cards ?? '[]',
  );
  return {
    deck: deck && { name: deck.name, hideOthers: deck.hideOthers },
    cards: rows.map(([id, imageId, isNew]) => ({
      id,
      imageId,
      isNew: isNew === 1,
    })),
    leftOut: (row?.total ?? 0) - rows.length,
  };
};

/**
 * Most often first. Again on a new card counts, though it is no lapse; so do
 * the lapses of a card that was imported without its history.
 */
export const listForgotten = async (
  sql: Reader,
  deckId: string,
): Promise<string[]> => {
  const [row] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT id, max(lapses, (SELECT count(*) FROM reviewLogs
         WHERE questionId = q.id AND grade = 'again')) AS times
       FROM questions q WHERE deckId = ? AND times > 0
       ORDER BY times DESC, ease, id)`,
    [deckId],
  );
  return JSON.parse(row?.ids ?? '[]');
};
