import { expect, it } from 'vitest';
import { openNodeDatabase } from '@/testing/nodeDatabase';
import { migrate } from './migrate';

const FIRST = 'CREATE TABLE notes (text); INSERT INTO notes VALUES (1)';
const SECOND = 'ALTER TABLE notes ADD COLUMN seen DEFAULT 0';

it('runs only the migrations that a library has not had', async () => {
  const database = await openNodeDatabase();
  await migrate(database, [FIRST]);
  await migrate(database, [FIRST, SECOND]);
  expect(await database.all('SELECT * FROM notes')).toEqual([
    { text: 1, seen: 0 },
  ]);
});

it('keeps nothing of a migration that fails', async () => {
  const database = await openNodeDatabase();
  await expect(
    migrate(database, [FIRST, `${SECOND}; NONSENSE`]),
  ).rejects.toThrow();
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 1 }]);
  expect(await database.all('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

it('refuses a library from a newer version, untouched', async () => {
  const database = await openNodeDatabase();
  await migrate(database, [FIRST, SECOND]);
  const before = await database.toBytes();
  await expect(migrate(database, [FIRST])).rejects.toThrow('newer version');
  expect(await database.toBytes()).toEqual(before);
});
