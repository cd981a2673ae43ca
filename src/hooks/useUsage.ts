import type { Usage } from '@/domain/quota/quota';
import { loadUsage } from '@/services/library/queries/usage';
import { useLibraryQuery } from './useLibraryQuery';

/** The tier and what it has used; undefined until first read. */
export const useUsage = (): Usage | undefined =>
  useLibraryQuery(['usage'], loadUsage).data;
