import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import type { Reader } from '@/services/library/queries/reader';

const PAGE_SIZE = 24;

/** One row of a long list; the rows of a page share one read. */
export const useListedItem = <Item>(
  name: string,
  list: (
    sql: Reader,
    deckId: string,
    offset: number,
    limit: number,
  ) => Promise<Item[]>,
  deckId: string,
  index: number,
): Item | undefined => {
  const page = Math.floor(index / PAGE_SIZE);
  const { data } = useLibraryQuery([name, deckId, page], (sql) =>
    list(sql, deckId, page * PAGE_SIZE, PAGE_SIZE),
  );
  return data?.[index % PAGE_SIZE];
};
