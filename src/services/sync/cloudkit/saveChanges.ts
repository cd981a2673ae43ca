import {
  type Change,
  keyOf,
  supersedes,
  versionOf,
} from '@/domain/sync/change';
import type { ReadFile } from '../syncStore';
import type { CallApi } from './api';
import { downloadFile, uploadFile } from './assets';
import { failureOf, isError, orThrow, unreachable } from './failures';
import {
  BODY_FILE,
  type CloudRecord,
  changeIn,
  fieldsOf,
  hasLongBody,
  lookUp,
  pathsIn,
  RECORD_TYPE,
  RecordResults,
  ZONE,
} from './records';

const MOST_CHARACTERS_PER_REQUEST = 300_000;
// Uploads are saved a few at a time, so that a dropped connection wastes few.
const MOST_UPLOADS_PER_REQUEST = 8;
const MOST_TRIES = 4;
const RACES = ['CONFLICT', 'EXISTS', 'ATOMIC_ERROR'];

const holdsSameFiles = (stored: CloudRecord, change: Change): boolean => {
  const held = new Set(pathsIn(stored));
  return (
    !hasLongBody(change) &&
    held.size === change.files.length &&
    change.files.every((path) => held.has(path))
  );
};

/**
 * A record's files are its own assets, so they come and go with it in one step,
 * and no device can delete a file that another has just named.
 */
const operationFor = async (
  call: CallApi,
  change: Change,
  stored: CloudRecord | undefined,
  readFile: ReadFile,
): Promise<{ operation: object; uploads: number }> => {
  const recordName = keyOf(change);
  const keepsFiles =
    stored && change.body !== null && holdsSameFiles(stored, change);
  const paths: string[] = [];
  const receipts: object[] = [];
  const attach = async (path: string, bytes: Uint8Array | null) => {
    const parts = bytes ? await uploadFile(call, recordName, bytes) : [];
    receipts.push(...parts);
    paths.push(...parts.map(() => path));
  };
  for (const path of keepsFiles ? [] : change.files) {
    await attach(
      path,
      (await readFile(path)) ?? (await downloadFile(stored, path)),
    );
  }
  if (hasLongBody(change)) {
    await attach(BODY_FILE, new TextEncoder().encode(change.body ?? ''));
  }
  const assets = { paths: { value: paths }, files: { value: receipts } };
  // `update` leaves the fields it is not given; `replace` empties them.
  const overwrite = keepsFiles ? 'update' : 'replace';
  return {
    uploads: receipts.length,
    operation: {
      operationType: stored ? overwrite : 'create',
      record: {
        recordName,
        recordType: RECORD_TYPE,
        recordChangeTag: stored?.recordChangeTag,
        fields: { ...fieldsOf(change), ...(paths.length > 0 && assets) },
      },
    },
  };
};

/** Resolves to false if another device got to one of the records first. */
const modify = async (
  call: CallApi,
  operations: object[],
): Promise<boolean> => {
  const result = await call('private/records/modify', RecordResults, {
    zoneID: ZONE,
    atomic: false,
    desiredKeys: ['kind'],
    operations,
  });
  const errors = isError(result) ? [result] : result.records.filter(isError);
  const fatal = errors.find((error) => !RACES.includes(error.serverErrorCode));
  if (fatal) throw failureOf(fatal);
  if (errors.length > 0) return false;
  if (orThrow(result).records.length !== operations.length) throw unreachable();
  return true;
};

const tryToSave = async (
  call: CallApi,
  changes: readonly Change[],
  readFile: ReadFile,
): Promise<boolean> => {
  const records = await lookUp(call, changes);
  let batch = { operations: [] as object[], characters: 0, uploads: 0 };
  for (const change of changes) {
    const stored = records.get(keyOf(change));
    const rival = changeIn(stored);
    if (rival && !supersedes(versionOf(change), versionOf(rival))) continue;
    const next = await operationFor(call, change, stored, readFile);
    batch.operations.push(next.operation);
    batch.characters += change.body?.length ?? 0;
    batch.uploads += next.uploads;
    if (
      batch.characters < MOST_CHARACTERS_PER_REQUEST &&
      batch.uploads < MOST_UPLOADS_PER_REQUEST
    ) {
      continue;
    }
    if (!(await modify(call, batch.operations))) return false;
    batch = { operations: [], characters: 0, uploads: 0 };
  }
  return batch.operations.length === 0 || modify(call, batch.operations);
};

/** Compares with what is stored, and writes only if that is still there. */
export const saveChanges = async (
  call: CallApi,
  changes: readonly Change[],
  readFile: ReadFile,
): Promise<void> => {
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    if (await tryToSave(call, changes, readFile)) return;
  }
  throw unreachable();
};
