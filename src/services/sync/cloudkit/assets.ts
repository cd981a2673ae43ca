import * as z from 'zod/mini';
import type { CallApi } from './api';
import { orThrow, ServerError, unreachable } from './failures';
import { readJson, request } from './http';
import { type CloudRecord, pathsIn, RECORD_TYPE, ZONE } from './records';

// One upload holds at most 15 MB, so a larger file goes up in parts.
const PART_BYTES = 8_000_000;
const LIMIT_MS = 10 * 60_000;

const Tokens = z.object({
  tokens: z.tuple([z.union([ServerError, z.object({ url: z.string() })])]),
});
const Uploaded = z.union([
  ServerError,
  z.object({ singleFile: z.looseObject({}) }),
]);

/** Resolves to a receipt for each part, for the record's `files` field. */
export const uploadFile = async (
  call: CallApi,
  recordName: string,
  bytes: Uint8Array,
): Promise<object[]> => {
  const receipts: object[] = [];
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const { tokens } = orThrow(
      await call('private/assets/upload', Tokens, {
        zoneID: ZONE,
        tokens: [{ recordName, recordType: RECORD_TYPE, fieldName: 'files' }],
      }),
    );
    const uploaded = await request(
      orThrow(tokens[0]).url,
      {
        method: 'POST',
        headers: { 'content-type': 'application/octet-stream' },
        body: bytes.slice(start, start + PART_BYTES),
      },
      LIMIT_MS,
      (response) => readJson(response, Uploaded),
    );
    receipts.push(orThrow(uploaded).singleFile);
  }
  return receipts;
};

const downloadPart = (address: string): Promise<Uint8Array> =>
  // The address leaves a gap for a file name of the caller's choosing.
  request(address.replace(/\$\{f\}/, 'file'), {}, LIMIT_MS, async (answer) => {
    if (!answer.ok) throw unreachable();
    return new Uint8Array(await answer.arrayBuffer());
  });

/** Resolves to null if the record does not hold that file. */
export const downloadFile = async (
  record: CloudRecord | undefined,
  path: string,
): Promise<Uint8Array | null> => {
  const paths = pathsIn(record);
  const parts: Uint8Array[] = [];
  for (const [index, asset] of record?.fields?.files?.value.entries() ?? []) {
    if (paths[index] === path)
      parts.push(await downloadPart(asset.downloadURL));
  }
  if (parts.length <= 1) return parts[0] ?? null;
  const whole = new Uint8Array(parts.reduce((sum, one) => sum + one.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
};
