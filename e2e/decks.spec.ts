import { addSampleDeck } from '@/testing/sampleDeck';
import { expect, test } from './support/test';

test('a stored library opens', async ({ app }) => {
  await app.seed((library) => addSampleDeck(library));
  expect(await app.rows('SELECT name FROM decks')).toEqual([
    { name: 'Water cycle' },
  ]);
  await app.checkScreen('decks');
});
