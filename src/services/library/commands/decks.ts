import { checkDeckName } from '@/domain/library/deckName';
import { newDeck } from '@/domain/library/newRecords';
import type { Deck } from '@/domain/library/records';
import { type Day, localDay } from '@/domain/schedule/day';
import { Problem } from '@/utils/problems';
import type { Library } from '../library';
import { findRecord } from '../tables';

const validName = (typed: string): string => {
  const { name, problem } = checkDeckName(typed);
  if (name === undefined) throw new Problem(problem);
  return name;
};

/** Resolves to the new deck's id. */
export const createDeck = (library: Library, name: string): Promise<string> =>
  library.write(async (tx) => {
    const deck = newDeck(library.newId(), validName(name));
    await tx.put('decks', [deck]);
    return deck.id;
  });

export const renameDeck = (
  library: Library,
  deckId: string,
  name: string,
): Promise<void> =>
  library.write((tx) => tx.patch('decks', deckId, { name: validName(name) }));

export const setDeckOptions = (
  library: Library,
  deckId: string,
  options: Partial<Pick<Deck, 'intensity' | 'hideOthers'>>,
): Promise<void> => library.write((tx) => tx.patch('decks', deckId, options));

export const setExamDate = (
  library: Library,
  deckId: string,
  examDate: Day | null,
): Promise<void> =>
  library.write(async (tx) => {
    // Choosing the same date again must not move the cap's anchor.
    if ((await findRecord(tx, 'decks', deckId))?.examDate === examDate) return;
    const examSetOn = examDate === null ? null : localDay(tx.now);
    await tx.patch('decks', deckId, { examDate, examSetOn });
  });

/** With everything below it, and its media. */
export const deleteRecord = (
  library: Library,
  kind: 'decks' | 'images' | 'questions',
  id: string,
): Promise<void> => library.write((tx) => tx.remove(kind, [id]));
