import type { Reader } from './reader';

export const countDecks = async (sql: Reader): Promise<number> => {
  const [row] = await sql.all<{ decks: number }>(
    'SELECT count(*) AS decks FROM decks',
  );
  return row?.decks ?? 0;
};
