import { allowConsoleOutput } from '../support/consoleGuard';
import { renderApp } from '../support/renderApp';
import {
  buyProduct,
  getOpenChapterCount,
  getStoredProductIds,
  returnToForeground,
} from '../support/serviceInteractions';

describe('storing a purchase', () => {
  async function buyWithFailingCommit() {
    allowConsoleOutput(/Injected fault/);
    const device = await renderApp();
    device.database.shouldFail = (sql) => sql === 'COMMIT';
    await buyProduct('unlock_all');
    return device;
  }

  it.each([
    { productId: 'unlock_all', noAds: 0, transactionId: 'unlock_all-1' },
    { productId: 'unlock_all_no_ads', noAds: 1, transactionId: 'unlock_all_no_ads-1' },
  ] as const)('writes the flags and transaction id of $productId', async (expectedColumns) => {
    const { database } = await renderApp();

    await buyProduct(expectedColumns.productId);

    expect(database.getRows('Entitlement')).toMatchObject([
      { ...expectedColumns, unlockAll: 1, verifiedAt: expect.stringMatching(/^2027-10-10T00:00/) },
    ]);
  });

  it('finishes the store transaction', async () => {
    const { billing } = await renderApp();

    await buyProduct('unlock_all');

    expect(billing.finishedPurchases).toEqual([
      { productId: 'unlock_all', transactionId: 'unlock_all-1' },
    ]);
  });

  it('leaves the store transaction unfinished when the commit fails', async () => {
    const { billing } = await buyWithFailingCommit();

    expect(billing.finishedPurchases).toEqual([]);
  });

  it('unlocks nothing when the commit fails', async () => {
    await buyWithFailingCommit();

    expect(getOpenChapterCount()).toBe(1);
  });

  it('stores and finishes the purchase on the foreground after a failed commit', async () => {
    const device = await buyWithFailingCommit();
    device.database.shouldFail = () => false;

    await returnToForeground();

    expect(getStoredProductIds(device)).toEqual(['unlock_all']);
    expect(device.billing.finishedPurchases).toHaveLength(1);
  });
});
