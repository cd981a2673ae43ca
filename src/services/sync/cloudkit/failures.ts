import * as z from 'zod/mini';
import { SyncFailure } from '../syncStore';

/** CloudKit reports these for a request, a zone or a single record. */
export const ServerError = z.object({
  serverErrorCode: z.string(),
  reason: z.optional(z.string()),
  retryAfter: z.optional(z.number()),
  redirectURL: z.optional(z.string()),
});
export type ServerError = z.infer<typeof ServerError>;

export const isError = (result: object): result is ServerError =>
  'serverErrorCode' in result;

export const unreachable = (retryAfterSeconds = 0): SyncFailure =>
  new SyncFailure(
    'unreachable',
    'iCloud can’t be reached right now.',
    retryAfterSeconds * 1000,
  );

const REFUSALS: Record<string, string> = {
  QUOTA_EXCEEDED:
    'Your iCloud storage is full. Free some space, then turn sync on again.',
  ZONE_NOT_FOUND:
    'Your Coverslip data was deleted from iCloud. Turn sync on to upload it again.',
  ACCESS_DENIED:
    'iCloud denied access. Check that this Apple ID may use iCloud on the web, then turn sync on again.',
};

const OUR_FAULTS = ['BAD_REQUEST', 'NOT_FOUND', 'AUTHENTICATION_FAILED'];

/** A code that is not known to be final is tried again. */
export const failureOf = (error: ServerError): SyncFailure => {
  const { serverErrorCode: code, reason = code, retryAfter } = error;
  if (retryAfter) return unreachable(retryAfter);
  if (code === 'AUTHENTICATION_REQUIRED') {
    return new SyncFailure('signedOut', 'Sign in to sync.');
  }
  const refusal = OUR_FAULTS.includes(code)
    ? `iCloud refused to sync (${reason}). Update Coverslip, then turn sync on again.`
    : REFUSALS[code];
  return refusal ? new SyncFailure('refused', refusal) : unreachable();
};

export const orThrow = <Result extends object>(
  result: Result | ServerError,
): Result => {
  if (isError(result)) throw failureOf(result);
  return result;
};
