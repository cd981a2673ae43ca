import type { ImageItem, MaskShape } from '@/domain/library/records';
import { type Draft, EMPTY_DRAFT, type Markup } from '@/domain/masks/draft';
import { findRecord, selectRecords } from '../tables';
import type { Reader } from './reader';

export interface MarkedImage {
  image: ImageItem;
  saved: Markup;
  /** `applyDraft(saved, draft)` is what the editor shows. */
  draft: Draft;
}

export const findMarkedImage = async (
  sql: Reader,
  imageId: string,
): Promise<MarkedImage | null> => {
  const image = await findRecord(sql, 'images', imageId);
  if (!image) return null;
  const records = await selectRecords(
    sql,
    'masks',
    'WHERE imageId = ? ORDER BY "order", id',
    [imageId],
  );
  const masks = records.map(
    ({ id, x, y, w, h, order, moreRects }): MaskShape => ({
      id,
      x,
      y,
      w,
      h,
      order,
      moreRects,
    }),
  );
  const [row] = await sql.all<{ changes: string }>(
    'SELECT changes FROM drafts WHERE imageId = ?',
    [imageId],
  );
  const { covers, crop, rotation } = image;
  return {
    image,
    saved: { masks, covers, crop, rotation },
    draft: row ? JSON.parse(row.changes) : EMPTY_DRAFT,
  };
};
