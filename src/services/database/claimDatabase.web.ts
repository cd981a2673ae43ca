import { Problem } from '@/utils/problems';

// After a reload, the old page needs a moment to let go.
const PATIENCE_MS = 2000;

/** Holds a lock for the life of the tab: the database takes only one owner. */
export const claimDatabase = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    navigator.locks
      .request('library', { signal }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(
          new Problem(
            'Coverslip is open in another tab. Close that tab, then restart here.',
          ),
        ),
      );
  });
