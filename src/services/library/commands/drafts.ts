import type { SideContent } from '@/domain/library/records';
import { sideMedia } from '@/domain/library/sideContent';
import { type Draft, isEmptyDraft } from '@/domain/masks/draft';
import type { Library } from '../library';
import type { Writer } from '../writer';

export const writeDraft = (
  tx: Writer,
  imageId: string,
  draft: Draft,
): Promise<void> =>
  isEmptyDraft(draft)
    ? tx.run('DELETE FROM drafts WHERE imageId = ?', [imageId])
    : tx.run(
        'INSERT OR REPLACE INTO drafts SELECT id, ? FROM images WHERE id = ?',
        [JSON.stringify(draft), imageId],
      );

export const storeDraft = (
  library: Library,
  imageId: string,
  draft: Draft,
): Promise<void> => library.write((tx) => writeDraft(tx, imageId, draft));

const WITHOUT_MASK = `FROM draftAnswers AS answer WHERE NOT EXISTS (
  SELECT 1 FROM drafts, json_each(changes, '$.masks')
  WHERE drafts.imageId = answer.imageId AND key = maskId AND type = 'object')`;

/** For when the editor closes: until then, undo could bring the masks back. */
export const dropAbandonedAnswers = async (library: Library): Promise<void> => {
  const rows = await library.write(async (tx) => {
    const found = await tx.all<{ content: string }>(
      `SELECT content ${WITHOUT_MASK}`,
    );
    await tx.run(`DELETE ${WITHOUT_MASK}`);
    return found;
  });
  await library.discardMedia(
    rows.flatMap(({ content }) =>
      sideMedia(JSON.parse(content) as SideContent),
    ),
  );
};
