import { groupBy } from '@/utils/groupBy';

export interface CramCard {
  id: string;
  /** Null for a basic card. */
  imageId: string | null;
}

/** As `Math.random`. */
export type Random = () => number;

const shuffled = <Item>(items: readonly Item[], random: Random): Item[] => {
  const result = [...items];
  for (let end = result.length - 1; end > 0; end -= 1) {
    const pick = Math.floor(random() * (end + 1));
    [result[end], result[pick]] = [result[pick] as Item, result[end] as Item];
  }
  return result;
};

/** In order of first appearance; basic cards are together under null. */
export const byImage = <Card extends CramCard>(
  cards: readonly Card[],
): Map<string | null, Card[]> => groupBy(cards, ({ imageId }) => imageId);

/** A fresh order for a round, never led by `justSeen` unless it is alone. */
export const dealRound = (
  cards: readonly CramCard[],
  isByImage: boolean,
  random: Random,
  justSeen?: string,
): string[] => {
  const groups = isByImage ? [...byImage(cards).values()] : [cards];
  const [lead = [], ...rest] = shuffled(groups, random).map((group) =>
    shuffled(group, random).map(({ id }) => id),
  );
  if (justSeen === undefined || lead[0] !== justSeen) {
    return lead.concat(rest.flat());
  }
  if (lead.length === 1) return rest.flat().concat(lead);
  const others = lead.slice(1);
  others.splice(1 + Math.floor(random() * others.length), 0, justSeen);
  return others.concat(rest.flat());
};
