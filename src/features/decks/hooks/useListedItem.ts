import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { PAGE_SIZE } from '@/services/library/queries/deckContents';
import type { Reader } from '@/services/library/queries/reader';

// Pages that have scrolled away are let go, so a long deck costs no memory.
const KEEP_PAGE_MS = 2000;

/** One row of a long list; the rows of a page share one read. */
export const useListedItem = <Item>(
  name: string,
  list: (sql: Reader, deckId: string, page: number) => Promise<Item[]>,
  deckId: string,
  index: number,
): Item | undefined => {
  const page = Math.floor(index / PAGE_SIZE);
  const { data } = useLibraryQuery(
    [name, deckId, page],
    (sql) => list(sql, deckId, page),
    KEEP_PAGE_MS,
  );
  return data?.[index % PAGE_SIZE];
};
