import { expect, test } from 'vitest';
import { simulate } from '@/testing/sync/simulate';

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

test.each(SEEDS)('three devices settle on one library (seed %i)', (seed) =>
  expect(simulate(seed)).resolves.toBeUndefined(),
);
