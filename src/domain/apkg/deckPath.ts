import { decodeHTML } from 'entities';
import { checkDeckName, MAX_DECK_NAME } from '@/domain/library/deckName';

const STEP = ' › ';
const UNNAMED_DECK = 'Imported deck';

/** A subdeck's whole path, shortened from the left until it fits. */
export const deckNameFrom = (ankiName: string): string => {
  const path = ankiName
    .replace(/&#x?[\da-f]+;/gi, (entity) => decodeHTML(entity))
    .normalize('NFC')
    .split('::')
    .map((part) => part.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(STEP);
  const letters = [...path];
  const fitted =
    letters.length > MAX_DECK_NAME
      ? `…${letters.slice(1 - MAX_DECK_NAME).join('')}`
      : path;
  return checkDeckName(fitted).name ?? UNNAMED_DECK;
};

export const ankiDeckName = (name: string): string =>
  name.replaceAll(STEP, '::');

const MOST_FILE_LETTERS = 50;

export const packageFileName = (
  deckName: string,
  part: number | null,
): string => {
  const safe = deckName.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  const stem = [...safe].slice(0, MOST_FILE_LETTERS).join('').trim() || 'Deck';
  return part === null ? `${stem}.apkg` : `${stem} part ${part}.apkg`;
};
