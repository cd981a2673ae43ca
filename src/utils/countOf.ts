export const plural = (count: number, noun: string): string =>
  count === 1 ? noun : `${noun}s`;

/** "1 day", "1,200 questions". */
export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString()} ${plural(count, noun)}`;
