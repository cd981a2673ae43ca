import * as z from 'zod/mini';
import type { Change } from '@/domain/sync/change';
import { type Page, SyncFailure } from '../syncStore';
import type { CallApi } from './api';
import { downloadFile } from './assets';
import { failureOf, isError, orThrow, ServerError } from './failures';
import {
  BODY_FILE,
  type CloudRecord,
  changeIn,
  MOST_PER_REQUEST,
  RecordResults,
  ZONE,
} from './records';

const ZoneChanges = z.object({
  ...RecordResults.shape,
  syncToken: z.string(),
  moreComing: z.optional(z.boolean()),
});

const oneZone = <Shape extends z.ZodMiniType>(shape: Shape) =>
  z.object({ zones: z.tuple([z.union([ServerError, shape])]) });

// The reference names no code for a token that has expired. The first is the
// native framework's; the second is what any other unusable value would get.
const STALE_TOKEN = ['CHANGE_TOKEN_EXPIRED', 'BAD_REQUEST'];

const askForChanges = async (
  call: CallApi,
  since: string | null,
): Promise<z.infer<typeof ZoneChanges> | ServerError> => {
  const result = await call('private/changes/zone', oneZone(ZoneChanges), {
    zones: [{ zoneID: ZONE, syncToken: since ?? undefined }],
    resultsLimit: MOST_PER_REQUEST,
  });
  return isError(result) ? result : result.zones[0];
};

const createZone = async (call: CallApi): Promise<void> => {
  const { zones } = orThrow(
    await call('private/zones/modify', oneZone(z.object({})), {
      operations: [{ operationType: 'create', zone: { zoneID: ZONE } }],
    }),
  );
  orThrow(zones[0]);
};

const wholeChange = async (record: CloudRecord): Promise<Change | null> => {
  const change = changeIn(record);
  if (change?.body !== BODY_FILE) return change;
  const bytes = await downloadFile(record, BODY_FILE);
  return bytes ? { ...change, body: new TextDecoder().decode(bytes) } : change;
};

export const fetchChanges = async (
  call: CallApi,
  since: string | null,
): Promise<Page> => {
  let zone = await askForChanges(call, since);
  const code = isError(zone) ? zone.serverErrorCode : '';
  // With a token, a missing zone means that the student has deleted it.
  if (since === null && code === 'ZONE_NOT_FOUND') {
    await createZone(call);
    zone = await askForChanges(call, since);
  }
  if (since !== null && STALE_TOKEN.includes(code)) {
    throw new SyncFailure('staleToken', 'iCloud has lost its place.');
  }
  const { records, syncToken, moreComing = false } = orThrow(zone);
  const changes: Change[] = [];
  for (const record of records) {
    if (isError(record)) throw failureOf(record);
    const change = await wholeChange(record);
    if (change) changes.push(change);
  }
  return { changes, token: syncToken, hasMore: moreComing };
};
