import { randomUUID } from 'node:crypto';
import type { ScratchConnection } from '@/services/database/connection';
import { type Library, openLibrary } from '@/services/library/library';
import { memoryFiles } from './memoryFiles';
import { openNodeDatabase } from './nodeDatabase';

export interface TestLibrary extends Library {
  connection: ScratchConnection;
  disk: Map<string, Uint8Array>;
  /** Set `clock.now` to move time. */
  clock: { now: number };
}

interface Options {
  now?: number;
  newId?: () => string;
  /** Pass an earlier library's connection and disk to restart it. */
  connection?: ScratchConnection;
  disk?: Map<string, Uint8Array>;
}

/** The app's own library on real SQLite, with files and clock in memory. */
export const openTestLibrary = async (
  options: Options = {},
): Promise<TestLibrary> => {
  const connection = options.connection ?? (await openNodeDatabase());
  const disk = options.disk ?? new Map<string, Uint8Array>();
  const clock = { now: options.now ?? Date.now() };
  const library = await openLibrary({
    connection,
    files: memoryFiles(disk),
    now: () => clock.now,
    newId: options.newId ?? randomUUID,
  });
  return { ...library, connection, disk, clock };
};

export const setPaid = (library: Library, isPro: boolean): Promise<void> =>
  library.write((tx) =>
    tx.run('UPDATE entitlement SET isPro = ?, orderId = ?', [
      Number(isPro),
      isPro ? 'test-order' : null,
    ]),
  );

/** Every row of every table, for comparing a library before and after. */
export const dumpTables = (
  library: Library,
): Promise<Record<string, unknown[]>> =>
  library.read(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
    );
    const dump: Record<string, unknown[]> = {};
    for (const { name } of tables) {
      dump[name] = await sql.all(`SELECT * FROM ${name} ORDER BY 1, 2`);
    }
    return dump;
  });
