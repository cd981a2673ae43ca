import type { SideContent } from '@/domain/library/records';
import type { Reader } from './reader';

/** The answers of an image's unsaved masks, each with its mask's id. */
export const listDraftAnswers = async (
  sql: Reader,
  imageId: string,
): Promise<(SideContent & { id: string })[]> => {
  const rows = await sql.all<{ maskId: string; content: string }>(
    'SELECT maskId, content FROM draftAnswers WHERE imageId = ?',
    [imageId],
  );
  return rows.map((row) => ({ ...JSON.parse(row.content), id: row.maskId }));
};

/** A deck's images that await masks or have unsaved changes, in order. */
export const listUnfinishedImageIds = async (
  sql: Reader,
  deckId: string,
): Promise<string[]> => {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM images WHERE deckId = ?
       AND (awaitingMasks OR id IN (SELECT imageId FROM drafts))
     ORDER BY position, id`,
    [deckId],
  );
  return rows.map(({ id }) => id);
};
