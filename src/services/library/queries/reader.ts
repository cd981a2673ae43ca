import type { Kind } from '@/domain/library/records';
import type { Reader } from '@/services/database/connection';

export type { Reader };

/** The library without any way to change it. */
export interface LibraryReader {
  read<Result>(job: (sql: Reader) => Promise<Result>): Promise<Result>;
  /** Called after each write; the set is empty if only local tables changed. */
  subscribe(listener: (changedKinds: ReadonlySet<Kind>) => void): () => void;
  now(): number;
}
