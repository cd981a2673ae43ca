import type { UseQueryResult } from '@tanstack/react-query';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import {
  type CramPool,
  loadCramPool,
} from '@/services/library/queries/cramPool';

// Long enough to pass from Cram Setup to Cram, or over a visit to an answer.
const KEEP_MS = 60_000;

export const useCramPool = (deckId: string): UseQueryResult<CramPool> =>
  useLibraryQuery(
    ['cramPool', deckId],
    (sql) => loadCramPool(sql, deckId),
    KEEP_MS,
  );
