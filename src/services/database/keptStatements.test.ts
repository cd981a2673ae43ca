import { expect, it } from 'vitest';
import { keptStatements } from './keptStatements';

const fakeDatabase = () => {
  const open = new Set();
  const prepared = [];
  const prepareAsync = async (sql) => {
    prepared.push(sql);
    const statement = {
      executeAsync: async (params) => {
        if (!open.has(statement)) throw new Error('finalized');
        if (params[0] === 'bad') throw new Error('constraint failed');
        statement.rows = params;
        return { getAllAsync: async () => statement.rows };
      },
      finalizeAsync: async () => void open.delete(statement),
    };
    open.add(statement);
    return statement;
  };
  return { open, prepared, all: keptStatements({ prepareAsync }) };
};

it('prepares a query once, and never shares it between two runs at once', async () => {
  const { all, open, prepared } = fakeDatabase();
  await all('a', [0]);
  expect(await Promise.all([all('a', [1]), all('a', [2])])).toEqual([[1], [2]]);
  await all('a', [3]);
  expect(prepared).toEqual(['a', 'a']);
  expect(open.size).toBe(1);
});

it('lets go of statements that are old, failed or hold a long text', async () => {
  const { all, open } = fakeDatabase();
  await expect(all('a', ['bad'])).rejects.toThrow('constraint failed');
  await all('b', ['x'.repeat(100_000)]);
  expect(open.size).toBe(0);
  for (let query = 0; query < 100; query += 1) await all(String(query));
  expect(open.size).toBe(32);
});
