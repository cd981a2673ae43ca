import { expect, it } from 'vitest';
import { MIGRATIONS } from '@/services/database/migrations';
import { openNodeDatabase } from '@/testing/nodeDatabase';
import {
  readReleasedLibrary,
  releasedFormats,
} from '@/testing/releasedLibrary';
import { dumpTables, openTestLibrary } from '@/testing/testLibrary';
import { selectRecords } from './tables';

const schemaOf = (library) =>
  library.read((sql) =>
    sql.all('SELECT name, sql FROM sqlite_master ORDER BY name'),
  );

it('has a stored library for every format version', () => {
  expect(releasedFormats()).toEqual(
    MIGRATIONS.map((_, index) => `format-${index + 1}`),
  );
});

it.each(releasedFormats())('a library in %s opens whole', async (format) => {
  const { database, disk, contents } = readReleasedLibrary(format);
  const files = [...disk.keys()];
  const connection = await openNodeDatabase(database);
  const library = await openTestLibrary({ connection, disk });
  await library.sweepMedia();

  for (const [kind, records] of Object.entries(contents.records)) {
    expect(
      await library.read((sql) => selectRecords(sql, kind, 'ORDER BY id')),
    ).toMatchObject(records);
  }
  expect(await dumpTables(library)).toMatchObject(contents.tables);
  expect([...disk.keys()]).toEqual(files);
  // Fails if a released migration was edited instead of a new one added.
  expect(await schemaOf(library)).toEqual(
    await schemaOf(await openTestLibrary()),
  );
});
