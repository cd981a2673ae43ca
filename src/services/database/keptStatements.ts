import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Reader, SqlValue } from './connection';

const MOST_KEPT = 32;
// A kept statement holds on to its last parameters.
const LONGEST_KEPT_TEXT = 65_536;

const isBulky = (value: SqlValue): boolean =>
  typeof value === 'string' && value.length > LONGEST_KEPT_TEXT;

/**
 * Runs SQL through the statements last used. Preparing and finalising one are
 * each a trip to the database's thread, and most of a small query's time.
 */
export const keptStatements = (
  database: Pick<SQLiteDatabase, 'prepareAsync'>,
): Reader['all'] => {
  // Least recently used first. A statement is out of here while it runs.
  const idle = new Map<string, SQLiteStatement>();

  const finalize = (statement: SQLiteStatement): Promise<void> =>
    // After a failure this only repeats the error that is already on its way.
    statement.finalizeAsync().catch(() => undefined);

  const keep = async (sql: string, statement: SQLiteStatement) => {
    if (idle.has(sql)) return finalize(statement);
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= MOST_KEPT) return;
    idle.delete(oldest[0]);
    await finalize(oldest[1]);
  };

  return async <Row>(sql: string, params: readonly SqlValue[] = []) => {
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>(params as SqlValue[]);
      const rows = await result.getAllAsync();
      await (params.some(isBulky) ? finalize(statement) : keep(sql, statement));
      return rows;
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  };
};
