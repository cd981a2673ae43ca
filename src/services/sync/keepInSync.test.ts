import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDeck } from '@/services/library/commands/decks';
import { type Device, openDevice } from '@/testing/sync/devices';
import {
  type MemoryStore,
  memoryCloud,
  memoryStore,
} from '@/testing/sync/memoryStore';
import { setPaid } from '@/testing/testLibrary';
import { keepInSync, type SyncTimer } from './keepInSync';
import { SyncFailure } from './syncStore';

let device: Device<MemoryStore>;
let timer: SyncTimer;
/** The second at which each round reached the store. */
let rounds: number[];

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);
const edit = () => createDeck(device.library, 'Anatomy');

beforeEach(async () => {
  device = await openDevice(memoryStore(memoryCloud()));
  vi.useFakeTimers({ now: 0 });
  Object.defineProperty(device.library.clock, 'now', { get: Date.now });
  device.store.delay = (call, moment) => {
    if (call === 'status' && moment === 'before')
      rounds.push(Date.now() / 1000);
  };
  rounds = [];
  timer = keepInSync(device.library, device.engine);
  await wait(0);
});
afterEach(() => {
  timer.stop();
  vi.useRealTimers();
});

test('waits for a pause in the edits, then rests', async () => {
  for (let edits = 0; edits < 3; edits += 1) await edit().then(() => wait(2));
  await wait(200);
  expect(rounds).toEqual([0, 7]);
  expect(device.store.cloud.records.size).toBe(3);
});

test('waits no more than 30 seconds for that pause', async () => {
  for (let edits = 0; edits < 16; edits += 1) await edit().then(() => wait(2));
  expect(rounds).toEqual([0, 30]);
});

test('retries ever more slowly, and at once when woken', async () => {
  device.store.failure = new SyncFailure('unreachable', 'Offline');
  await edit();
  await wait(40);
  timer.wake();
  await wait(0);
  expect(rounds).toEqual([0, 3, 8, 18, 38, 40]);
});

test('does not call before the time that the store asked for', async () => {
  device.store.failure = new SyncFailure('unreachable', 'Busy', 60_000);
  await edit();
  await wait(10);
  timer.wake();
  await edit();
  await wait(60);
  expect(rounds).toEqual([0, 3, 63]);
});

test('goes on after a purchase, and after signing in', async () => {
  await setPaid(device.library, false);
  await edit();
  await wait(10);
  await setPaid(device.library, true);
  await wait(10);
  expect(rounds.slice(0, 2)).toEqual([0, 13]);
  await device.engine.signIn();
  await wait(0);
  expect(rounds.at(-1)).toBe(20);
});
