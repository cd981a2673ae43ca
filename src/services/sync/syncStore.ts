import type { Change } from '@/domain/sync/change';
import { Problem } from '@/utils/problems';

export interface Page {
  changes: Change[];
  /** Pass it as `since` to get what follows. */
  token: string;
  hasMore: boolean;
}

/** Resolves to null if this device has lost the file. */
export type ReadFile = (path: string) => Promise<Uint8Array | null>;
type SaveFile = (path: string, bytes: Uint8Array) => Promise<void>;

/** The student's private cloud database. Calls reject with a `SyncFailure`. */
export interface SyncStore {
  /** `account` is null while nobody is signed in. */
  status(): Promise<{ account: string | null }>;
  /** Keeps each change, with its files, if it supersedes what is stored. */
  push(changes: readonly Change[], readFile: ReadFile): Promise<void>;
  /** The newest state of the records changed after `since`; all for null. */
  pull(since: string | null): Promise<Page>;
  /** Fetches each change's `files`, but for those its record has since shed. */
  download(changes: readonly Change[], saveFile: SaveFile): Promise<void>;
  /** Shows the sign-in page if it is needed. Closing it is no failure. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
}

export type FailureReason =
  /** Worth another try later. */
  | 'unreachable'
  | 'signedOut'
  /** The store no longer knows `since`. */
  | 'staleToken'
  /** Another try would fail too. */
  | 'refused';

export class SyncFailure extends Problem {
  constructor(
    readonly reason: FailureReason,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export const failedFor = (error: unknown, reason: FailureReason): boolean =>
  error instanceof SyncFailure && error.reason === reason;
