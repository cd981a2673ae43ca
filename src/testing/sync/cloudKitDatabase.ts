// biome-ignore-all lint/suspicious/noExplicitAny: requests are unchecked JSON

/** CloudKit's side of a private database, written from Apple's reference. */
export interface PrivateDatabase {
  /** Null until the zone is created. */
  records: Map<string, StoredRecord> | null;
  position: number;
  /** Raise it to expire every change token handed out so far. */
  era: number;
  isFull: boolean;
}

interface StoredRecord {
  recordName: string;
  recordType: string;
  recordChangeTag: string;
  position: number;
  fields: Record<string, { value: any }>;
}

const MOST = 200;
const MOST_RECORD_BYTES = 1_000_000;
const SCHEMA = 'kind rowId format updatedAt updatedBy body paths files';

export const serverError = (
  serverErrorCode: string,
  more: object = {},
): object => ({ serverErrorCode, reason: serverErrorCode, ...more });

const shown = (record: StoredRecord, origin: string): object => {
  const { position: _, ...rest } = record;
  const assets = record.fields.files?.value.map(({ receipt }: any) => ({
    downloadURL: `${origin}/assets/${receipt}/\${f}`,
  }));
  const files = assets && { files: { value: assets } };
  return { ...rest, fields: { ...record.fields, ...files } };
};

const objection = (
  { operationType, record }: any,
  stored: StoredRecord | undefined,
): string | null => {
  const isWellFormed =
    ['create', 'update', 'replace'].includes(operationType) &&
    record.recordType === 'Row' &&
    Object.keys(record.fields).every((key) =>
      SCHEMA.split(' ').includes(key),
    ) &&
    Buffer.byteLength(JSON.stringify(record)) <= MOST_RECORD_BYTES;
  if (!isWellFormed) return 'BAD_REQUEST';
  if (operationType === 'create') return stored ? 'EXISTS' : null;
  if (!stored) return 'NOT_FOUND';
  return stored.recordChangeTag === record.recordChangeTag ? null : 'CONFLICT';
};

const modify = (database: PrivateDatabase, operation: any): object => {
  const { recordName, recordType, fields } = operation.record;
  const stored = database.records?.get(recordName);
  const isFull = database.isFull && 'body' in fields;
  const code = isFull ? 'QUOTA_EXCEEDED' : objection(operation, stored);
  if (code) return serverError(code, { recordName });
  const position = ++database.position;
  const head = { recordName, recordType, recordChangeTag: `t${position}` };
  const kept = operation.operationType === 'update' && stored?.fields;
  database.records?.delete(recordName);
  database.records?.set(recordName, {
    ...head,
    position,
    fields: { ...kept, ...fields },
  });
  return { ...head, fields: { kind: fields.kind } };
};

const changes = (
  database: PrivateDatabase,
  { zoneID, syncToken = `${database.era}:0` }: any,
  limit: number,
  origin: string,
): object => {
  if (!database.records) return serverError('ZONE_NOT_FOUND', { zoneID });
  const [era, since] = syncToken.split(':').map(Number);
  if (era !== database.era) {
    return serverError('CHANGE_TOKEN_EXPIRED', { zoneID });
  }
  const all = [...database.records.values()];
  const later = all.filter(({ position }) => position > since);
  const page = later.slice(0, Math.min(limit, MOST));
  return {
    zoneID,
    records: page.map((record) => shown(record, origin)),
    moreComing: later.length > page.length,
    syncToken: `${era}:${page.at(-1)?.position ?? since}`,
  };
};

/** The answer to a POST to `private/<path>`. */
export const answerFor = (
  database: PrivateDatabase,
  path: string,
  body: any,
  origin: string,
): object => {
  const items: any[] =
    body.operations ?? body.records ?? body.tokens ?? body.zones;
  if (items.length === 0 || items.length > MOST) {
    return serverError('BAD_REQUEST');
  }
  if (path === 'zones/modify') {
    database.records ??= new Map();
    return { zones: items.map(({ zone }) => zone) };
  }
  if (path === 'changes/zone') {
    const limit = body.resultsLimit ?? MOST;
    return { zones: items.map((one) => changes(database, one, limit, origin)) };
  }
  if (!database.records || body.zoneID?.zoneName !== 'Library') {
    return serverError('ZONE_NOT_FOUND');
  }
  if (path === 'records/modify') {
    return { records: items.map((one) => modify(database, one)) };
  }
  if (path === 'assets/upload') {
    return {
      tokens: items.map((one) => ({ ...one, url: `${origin}/assets` })),
    };
  }
  if (path !== 'records/lookup') return serverError('NOT_FOUND');
  return {
    records: items.map(({ recordName }) => {
      const record = database.records?.get(recordName);
      return record
        ? shown(record, origin)
        : serverError('NOT_FOUND', { recordName });
    }),
  };
};
