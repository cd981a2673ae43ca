import {
  type Change,
  keyOf,
  supersedes,
  versionOf,
} from '@/domain/sync/change';
import { SyncFailure, type SyncStore } from '@/services/sync/syncStore';

interface Entry {
  change: Change;
  files: Map<string, Uint8Array>;
  position: number;
}

/** One account's records, oldest change first. Devices share it. */
export interface MemoryCloud {
  account: string;
  records: Map<string, Entry>;
  /** The key of the record that each position was given to. */
  log: string[];
  /** Raise it to expire every token handed out so far. */
  era: number;
  pageSize: number;
}

export const memoryCloud = (account = 'ada', pageSize = 200): MemoryCloud => ({
  account,
  pageSize,
  records: new Map(),
  log: [],
  era: 0,
});

/** One device's connection. Set its fields to delay, fail or refuse. */
export interface MemoryStore extends SyncStore {
  cloud: MemoryCloud;
  isSignedIn: boolean;
  failure: SyncFailure | null;
  /** Awaited before a call takes effect and again before it answers. */
  delay(call: string, moment: 'before' | 'after'): Promise<void> | void;
}

const pageOf = (cloud: MemoryCloud, since: string | null) => {
  const [era, start = 0] = since?.split(':').map(Number) ?? [cloud.era];
  if (era !== cloud.era) throw new SyncFailure('staleToken', 'Expired');
  const changes: Change[] = [];
  let next = start;
  for (; next < cloud.log.length && changes.length < cloud.pageSize; next++) {
    const entry = cloud.records.get(cloud.log[next] ?? '');
    if (entry?.position === next) changes.push(entry.change);
  }
  return { changes, token: `${era}:${next}`, hasMore: next < cloud.log.length };
};

export const memoryStore = (cloud: MemoryCloud): MemoryStore => {
  const call = async <Result>(
    name: string,
    job: () => Result | Promise<Result>,
  ): Promise<Result> => {
    await store.delay(name, 'before');
    if (store.failure) throw store.failure;
    if (!store.isSignedIn && name !== 'status') {
      throw new SyncFailure('signedOut', 'Sign in to sync.');
    }
    const result = await job();
    await store.delay(name, 'after');
    return result;
  };
  const stored = (change: Change) => store.cloud.records.get(keyOf(change));

  const store: MemoryStore = {
    cloud,
    isSignedIn: true,
    failure: null,
    delay: () => undefined,
    signIn: async () => {
      store.isSignedIn = true;
    },
    signOut: async () => {
      store.isSignedIn = false;
    },
    status: () =>
      call('status', () => ({
        account: store.isSignedIn ? store.cloud.account : null,
      })),
    pull: (since) => call('pull', () => pageOf(store.cloud, since)),
    push: (changes, readFile) =>
      call('push', async () => {
        for (const change of changes) {
          const files = new Map<string, Uint8Array>();
          for (const path of change.files) {
            const bytes =
              stored(change)?.files.get(path) ?? (await readFile(path));
            if (bytes) files.set(path, bytes);
          }
          const rival = stored(change)?.change;
          if (!supersedes(versionOf(change), rival && versionOf(rival)))
            continue;
          store.cloud.records.set(keyOf(change), {
            files,
            change: { ...change, files: [...files.keys()] },
            position: store.cloud.log.push(keyOf(change)) - 1,
          });
        }
      }),
    download: (changes, saveFile) =>
      call('download', async () => {
        for (const change of changes) {
          for (const path of change.files) {
            const bytes = stored(change)?.files.get(path);
            if (bytes) await saveFile(path, bytes);
          }
        }
      }),
  };
  return store;
};
