import * as z from 'zod/mini';
import { type Change, keyOf } from '@/domain/sync/change';
import type { CallApi } from './api';
import { failureOf, isError, orThrow, ServerError } from './failures';

export const ZONE = { zoneName: 'Library' };
export const RECORD_TYPE = 'Row';
/** The most operations, records or upload tokens that one request may hold. */
export const MOST_PER_REQUEST = 200;

/** Stands for a body too long for a record, which travels as a file instead. */
export const BODY_FILE = 'body';

// A record holds 1 MB, and a character takes up to 3 bytes.
export const hasLongBody = ({ body }: Change): boolean =>
  (body?.length ?? 0) > 250_000;

const field = <Shape extends z.ZodMiniType>(value: Shape) =>
  z.object({ value });

const Fields = z.object({
  kind: field(z.string()),
  rowId: field(z.string()),
  format: field(z.number()),
  updatedAt: field(z.number()),
  updatedBy: z.optional(field(z.string())),
  body: z.optional(field(z.nullable(z.string()))),
  paths: z.optional(field(z.array(z.string()))),
  files: z.optional(field(z.array(z.object({ downloadURL: z.string() })))),
});

export const CloudRecord = z.object({
  recordName: z.string(),
  recordChangeTag: z.optional(z.string()),
  // Missing if the record was removed, or was not written by this app.
  fields: z.catch(z.optional(Fields), undefined),
});
export type CloudRecord = z.infer<typeof CloudRecord>;

export const RecordResults = z.object({
  records: z.array(z.union([ServerError, CloudRecord])),
});

/** One for each of the record's assets: a file in parts is listed for each. */
export const pathsIn = (record?: CloudRecord): string[] =>
  record?.fields?.paths?.value ?? [];

export const changeIn = (record?: CloudRecord): Change | null => {
  if (!record?.fields) return null;
  const { kind, rowId, format, updatedAt, updatedBy, body } = record.fields;
  return {
    kind: kind.value,
    id: rowId.value,
    format: format.value,
    updatedAt: updatedAt.value,
    updatedBy: updatedBy?.value ?? '',
    body: body?.value ?? null,
    files: [...new Set(pathsIn(record))].filter((path) => path !== BODY_FILE),
  };
};

export const fieldsOf = (change: Change): object => ({
  kind: { value: change.kind },
  rowId: { value: change.id },
  format: { value: change.format },
  updatedAt: { value: change.updatedAt },
  ...(change.body !== null && {
    updatedBy: { value: change.updatedBy },
    body: { value: hasLongBody(change) ? BODY_FILE : change.body },
  }),
});

/** The stored records of these changes, by name. */
export const lookUp = async (
  call: CallApi,
  changes: readonly Change[],
): Promise<Map<string, CloudRecord>> => {
  const { records } = orThrow(
    await call('private/records/lookup', RecordResults, {
      zoneID: ZONE,
      records: changes.map((change) => ({ recordName: keyOf(change) })),
    }),
  );
  const found = new Map<string, CloudRecord>();
  for (const result of records) {
    if (!isError(result)) found.set(result.recordName, result);
    else if (result.serverErrorCode !== 'NOT_FOUND') throw failureOf(result);
  }
  return found;
};
