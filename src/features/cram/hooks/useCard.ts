import type { AskedCard } from '@/domain/study/askedCard';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { loadAskedCards } from '@/services/library/queries/studyCards';

/** For one item of a long list; undefined until read, and once deleted. */
export const useCard = (id: string): AskedCard | undefined =>
  useLibraryQuery(['cramCard', id], (sql) => loadAskedCards(sql, [id]), 10_000)
    .data?.[id];
