import type { Kind } from '@/domain/library/records';
import { LIST, type Reader } from '@/services/database/connection';

const listed = (table: string, column: string): string =>
  `SELECT ${table}.id, value AS path FROM ${table}, json_each(${column})
   WHERE ${column} != '[]'`;

// For a whole `SideContent` kept as JSON; its text is the one other string.
const inSide = (table: string, id: string, column: string): string =>
  `SELECT ${table}.${id} AS id, atom AS path FROM ${table}, json_tree(${column})
   WHERE ${column} IS NOT NULL AND type = 'text' AND key != 'text'`;

/** For each kind, a query of the (id, path) pairs that its rows name. */
const NAMED_BY: Partial<Record<Kind, string>> = {
  images: `SELECT id, localUri AS path FROM images
    UNION ALL SELECT id, thumbnailUri FROM images`,
  questions: inSide('questions', 'id', 'front'),
  answerExtras: [
    'SELECT id, audioUri AS path FROM answerExtras WHERE audioUri IS NOT NULL',
    listed('answerExtras', 'imageUris'),
    listed('answerExtras', 'thumbnailUris'),
    listed('answerExtras', 'moreAudioUris'),
  ].join(' UNION ALL '),
};

const NAMED_BY_DRAFTS = inSide('draftAnswers', 'imageId', 'content');

const ALL_NAMED = [
  ...Object.values(NAMED_BY),
  NAMED_BY_DRAFTS,
  listed('syncInbox', 'files'),
].join(' UNION ALL ');

/** The files of these records, with those of an image's unsaved answers. */
export const mediaNamedBy = async (
  sql: Reader,
  kind: Kind,
  ids: readonly string[],
): Promise<string[]> => {
  const named = NAMED_BY[kind];
  if (!named) return [];
  const drafts = kind === 'images' ? ` UNION ALL ${NAMED_BY_DRAFTS}` : '';
  const rows = await sql.all<{ path: string }>(
    `SELECT DISTINCT path FROM (${named}${drafts}) WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => row.path);
};

/** Those of `paths` that no record, draft or arriving change names. */
export const unnamedMedia = async (
  sql: Reader,
  paths: readonly string[],
): Promise<string[]> => {
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM json_each(?) EXCEPT SELECT path FROM (${ALL_NAMED})`,
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.value);
};
