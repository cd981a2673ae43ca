import type { SideContent } from '@/domain/library/records';
import { EMPTY_SIDE } from '@/domain/library/sideContent';
import { Problem } from '@/utils/problems';
import type { Library } from '../library';
import { findRecord } from '../tables';

/**
 * Changes a question's answer, or the draft answer of a mask on `imageId` that
 * is not saved yet. Files that it stops naming are the caller's to discard.
 */
export const changeAnswer = (
  library: Library,
  id: string,
  imageId: string | null,
  changes: Partial<SideContent>,
): Promise<void> =>
  library.write(async (tx) => {
    if (await findRecord(tx, 'questions', id)) {
      const saved = await findRecord(tx, 'answerExtras', id);
      await tx.put('answerExtras', [
        { ...EMPTY_SIDE, ...saved, ...changes, id, questionId: id },
      ]);
      return;
    }
    const isDrafted = await tx.all(
      `SELECT 1 FROM drafts, json_each(changes, '$.masks')
       WHERE imageId = ? AND key = ? AND type = 'object'`,
      [imageId, id],
    );
    if (isDrafted.length === 0) {
      throw new Problem('This question has been deleted.');
    }
    const [row] = await tx.all<{ content: string }>(
      'SELECT content FROM draftAnswers WHERE maskId = ?',
      [id],
    );
    const drafted = row ? JSON.parse(row.content) : EMPTY_SIDE;
    await tx.run(
      'INSERT OR REPLACE INTO draftAnswers (maskId, imageId, content) VALUES (?, ?, ?)',
      [id, imageId, JSON.stringify({ ...drafted, ...changes })],
    );
  });
