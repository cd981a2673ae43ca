import initSqlJs from 'sql.js';
import type { OpenScratch, SqlValue } from '@/services/database/connection';

const engine = initSqlJs();

/** Real SQLite in memory, for tests and command-line scripts. */
export const openNodeDatabase: OpenScratch = async (bytes) => {
  const database = new (await engine).Database(bytes);
  return {
    all: async <Row>(sql: string, params: readonly SqlValue[] = []) => {
      const statement = database.prepare(sql, [...params]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    run: async (sql, params = []) => {
      database.run(sql, [...params]);
    },
    exec: async (script) => {
      database.run(script);
    },
    close: async () => database.close(),
    toBytes: async () => {
      // Exporting reopens the file, which forgets the connection's settings.
      const file = database.export();
      database.run('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = ON');
      return file;
    },
  };
};
