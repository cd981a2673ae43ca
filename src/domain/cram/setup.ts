import type { Deck } from '@/domain/library/records';
import type { CramCard } from './order';

export interface PoolCard extends CramCard {
  isNew: boolean;
}

/** What Cram is told of a deck. */
export interface CramPool {
  /** Null once it has been deleted. */
  deck: Pick<Deck, 'name' | 'hideOthers'> | null;
  /** Image by image in the deck's order, then the basic cards. */
  cards: PoolCard[];
  /** How many are past the free tier's limit. */
  leftOut: number;
}

export type Scope = 'all' | 'images' | 'new' | 'forgotten';

export interface Narrowing {
  scope: Scope;
  /** Null stands for the deck's basic cards. */
  imageIds: ReadonlySet<string | null>;
  /** Every question that was ever forgotten, most often first. */
  forgottenIds: readonly string[];
}

export const MOST_FORGOTTEN = 50;
export const SECONDS_PER_CARD = 8;

export const chooseCards = (
  pool: readonly PoolCard[],
  { scope, imageIds, forgottenIds }: Narrowing,
): readonly PoolCard[] => {
  if (scope === 'all') return pool;
  if (scope === 'new') return pool.filter(({ isNew }) => isNew);
  if (scope === 'images') {
    return pool.filter(({ imageId }) => imageIds.has(imageId));
  }
  const byId = new Map(pool.map((card) => [card.id, card]));
  return forgottenIds
    .flatMap((id) => byId.get(id) ?? [])
    .slice(0, MOST_FORGOTTEN);
};

/** "45 s", "12 min", "1 h 5 min". */
export const describeSpan = (seconds: number): string => {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60).toLocaleString()} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
};
