/** A list that grows and shrinks at its end without being copied. */
export type Chain<Item> = { last: Item; earlier: Chain<Item> } | null;

/** Oldest first. */
export const chainItems = <Item>(chain: Chain<Item>): Item[] => {
  const items: Item[] = [];
  for (let link = chain; link; link = link.earlier) items.push(link.last);
  return items.reverse();
};
