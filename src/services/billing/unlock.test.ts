import { describe, expect, test } from 'vitest';
import { listDecks } from '@/services/library/queries/decks';
import { addSampleDeck } from '@/testing/sampleDeck';
import { dumpTables, openTestLibrary, setPaid } from '@/testing/testLibrary';
import { standInBilling } from './standInBilling';
import { buyUnlock, grantUnlock, recheckUnlock, restoreUnlock } from './unlock';

const openShop = async (ledger = {}, isOnline = true) => ({
  library: await openTestLibrary(),
  billing: standInBilling(ledger),
  network: { isOnline: async () => isOnline },
});

const entitlementOf = async ({ library }) =>
  (await dumpTables(library)).entitlement[0];

const FREE = { isPro: 0, orderId: null, verifiedAt: null };

describe('buying', () => {
  test('stores the order', async () => {
    const shop = await openShop();
    expect(await buyUnlock(shop)).toBe('unlocked');
    expect(await entitlementOf(shop)).toEqual({
      isPro: 1,
      orderId: 'stand-in-order',
      verifiedAt: shop.library.now(),
    });
  });

  test.each([
    ['cancel', true, 'cancelled'],
    ['pend', true, 'pending'],
    ['fail', true, 'Payment declined'],
    ['succeed', false, 'Connect to buy'],
  ])('changes nothing on %s (online: %s)', async (outcome, isOnline, told) => {
    const shop = await openShop({ standInOutcome: outcome }, isOnline);
    expect(await buyUnlock(shop).catch(({ message }) => message)).toBe(told);
    expect(await entitlementOf(shop)).toEqual(FREE);
  });

  test('finishes an order only once it is saved, and survives that failing', async () => {
    const shop = await openShop();
    let whenFinished: unknown;
    const finish = async () => {
      whenFinished = await entitlementOf(shop);
      throw new Error('Store unreachable');
    };
    await grantUnlock(shop.library, { id: 'order', finish });
    expect(whenFinished).toMatchObject({ isPro: 1, orderId: 'order' });
  });
});

test('restoring finds an earlier purchase, or says there is none', async () => {
  expect(await restoreUnlock(await openShop())).toBe('notFound');
  const shop = await openShop({ standInOrderId: 'earlier' });
  expect(await restoreUnlock(shop)).toBe('unlocked');
  expect(await entitlementOf(shop)).toMatchObject({ orderId: 'earlier' });
});

describe('the check at start-up', () => {
  test('after a refund keeps every card and studies the first 300', async () => {
    const shop = await openShop({ standInOutcome: 'revoke' });
    const { library } = shop;
    await setPaid(library, true);
    await addSampleDeck(library, { questions: 350 });
    await recheckUnlock(shop);
    const [deck] = await library.read((sql) => listDecks(sql, library.now()));
    expect(deck.counts).toMatchObject({ total: 350, fresh: 300 });
  });

  test.each([
    ['the store does not answer', {}, true],
    ['the device is offline', { standInOutcome: 'revoke' }, false],
  ])('keeps the unlock when %s', async (_, ledger, isOnline) => {
    const shop = await openShop(ledger, isOnline);
    await setPaid(shop.library, true);
    await recheckUnlock(shop);
    expect(await entitlementOf(shop)).toMatchObject({ isPro: 1 });
  });

  test('does not undo a purchase made while the store was answering', async () => {
    const shop = await openShop();
    await setPaid(shop.library, true);
    shop.billing.findOrder = async () => {
      await buyUnlock(shop);
      return null;
    };
    await recheckUnlock(shop);
    expect(await entitlementOf(shop)).toMatchObject({ isPro: 1 });
  });
});
