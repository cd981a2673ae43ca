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
  return connect(await openDatabaseAsync('library.db'));
};

export const openDeviceScratch: OpenScratch = async (bytes) =>
  connect(
    bytes
      ? await deserializeDatabaseAsync(bytes, { useNewConnection: true })
      : await openDatabaseAsync(':memory:', { useNewConnection: true }),
  );
