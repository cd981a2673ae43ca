import {
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { claimDatabase } from './claimDatabase';
import type {
  Connection,
  OpenScratch,
  ScratchConnection,
  SqlValue,
} from './connection';
import { keptStatements } from './keptStatements';

// Only the async API: on web the sync one truncates results.
const connect = (database: SQLiteDatabase): ScratchConnection => ({
  all: (sql, params = []) => database.getAllAsync(sql, params as SqlValue[]),
  run: async (sql, params = []) => {
    await database.runAsync(sql, params as SqlValue[]);
  },
  exec: (script) => database.execAsync(script),
  close: () => database.closeAsync(),
  toBytes: () => database.serializeAsync(),
});

export const openDeviceDatabase = async (): Promise<Connection> => {
  await claimDatabase();
  const database = await openDatabaseAsync('library.db');
  const all = keptStatements(database);
  return {
    ...connect(database),
    all,
    run: async (...query) => void (await all(...query)),
  };
};

export const openDeviceScratch: OpenScratch = async (bytes) =>
  connect(
    bytes
      ? await deserializeDatabaseAsync(bytes, { useNewConnection: true })
      : await openDatabaseAsync(':memory:', { useNewConnection: true }),
  );
