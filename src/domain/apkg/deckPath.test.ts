import { expect, it } from 'vitest';
import { deckNameFrom, packageFileName } from './deckPath';

it.each([
  ['A:: B ::C', 'A › B › C'],
  ['&#x1F9E6; Q&notes', '🧦 Q&notes'],
  [`${'🫀'.repeat(90)}::Valves`, `…${'🫀'.repeat(70)} › Valves`],
  ['::', 'Imported deck'],
])('names %s', (path, name) => {
  expect(deckNameFrom(path)).toBe(name);
});

it.each([
  ['../Zellen: Übung 1?', null, 'Zellen Übung 1.apkg'],
  ['///', 2, 'Deck part 2.apkg'],
])('makes a file name of %s', (deck, part, name) => {
  expect(packageFileName(deck, part)).toBe(name);
});
