import { afterEach, expect, test, vi } from 'vitest';
import { greyPicture } from '@/testing/greyPicture';
import { suggestLabels } from './suggestLabels';

const image = await greyPicture('<text x="200" y="200">Spinal cord</text>');

const slowClock = () => {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now++);
};

afterEach(() => vi.restoreAllMocks());

test('lets other work run while it searches', async () => {
  slowClock();
  const other = vi.fn();
  setTimeout(other, 0);
  expect(await suggestLabels(image, new AbortController().signal)).toHaveLength(
    1,
  );
  expect(other).toHaveBeenCalled();
});

test('stops with no labels once aborted', async () => {
  slowClock();
  const controller = new AbortController();
  const labels = suggestLabels(image, controller.signal);
  controller.abort();
  expect(await labels).toEqual([]);
});
