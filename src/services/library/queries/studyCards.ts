import { EMPTY_SIDE } from '@/domain/library/sideContent';
import type { AskedCard, Picture } from '@/domain/study/askedCard';
import { LIST } from '@/services/database/connection';
import { selectRecords } from '../tables';
import type { Reader } from './reader';

/** The images that carry any of `maskIds`, in deck order, with all their masks. */
const loadPictures = async (
  sql: Reader,
  maskIds: readonly string[],
): Promise<Picture[]> => {
  const imageIds = `(SELECT imageId FROM masks WHERE id IN ${LIST})`;
  const params = [JSON.stringify(maskIds)];
  const [images, masks] = await Promise.all([
    selectRecords(
      sql,
      'images',
      `WHERE id IN ${imageIds} ORDER BY position, id`,
      params,
    ),
    selectRecords(
      sql,
      'masks',
      `WHERE imageId IN ${imageIds} ORDER BY imageId, "order"`,
      params,
    ),
  ]);
  const pictures = new Map<string, Picture>(
    images.map((image) => [image.id, { image, masks: [] }]),
  );
  for (const mask of masks) pictures.get(mask.imageId)?.masks.push(mask);
  return [...pictures.values()];
};

/** By id. A deleted question is left out. */
export const loadAskedCards = async (
  sql: Reader,
  ids: readonly string[],
): Promise<Record<string, AskedCard>> => {
  const params = [JSON.stringify(ids)];
  const [questions, answers, pictures] = await Promise.all([
    selectRecords(sql, 'questions', `WHERE id IN ${LIST}`, params),
    selectRecords(sql, 'answerExtras', `WHERE id IN ${LIST}`, params),
    loadPictures(sql, ids),
  ]);
  return Object.fromEntries(
    questions.map((question) => {
      const isOwn = ({ id }: { id: string }): boolean => id === question.id;
      const picture = pictures.find(({ masks }) => masks.some(isOwn)) ?? null;
      const answer = answers.find(isOwn) ?? EMPTY_SIDE;
      return [question.id, { question, picture, answer }];
    }),
  );
};
