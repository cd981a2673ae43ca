import type { Deck } from '@/domain/library/records';
import type { Reader } from './reader';

/** Newest first. */
export const listDeckNames = (
  sql: Reader,
): Promise<Pick<Deck, 'id' | 'name'>[]> =>
  sql.all('SELECT id, name FROM decks ORDER BY createdAt DESC, id');
