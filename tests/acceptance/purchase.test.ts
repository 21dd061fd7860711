import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { answerQuestions, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import {
  buyProduct,
  getOpenChapterCount,
  getStoredProductIds,
  OFFLINE_MESSAGE,
  openUnlock,
  queryAd,
  returnToForeground,
} from '../support/serviceInteractions';
import { createTestDevice } from '../support/testDevice';

describe('acceptance check 8: locked chapter', () => {
  it('opens Unlock from chapter 4', async () => {
    await renderApp();

    await pressButton('Around the world, locked');

    expect(screen.getByRole('heading', { name: 'Open all six chapters' })).toBeOnTheScreen();
  });

  it('lists only chapter 1 in Random setup', async () => {
    await renderApp();

    await pressButton('Random');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByRole('checkbox', { name: 'Fermentation basics' })).toBeOnTheScreen();
  });
});

describe('acceptance check 9: unlock-only purchase', () => {
  it('opens all chapters and keeps the ad', async () => {
    await renderApp();

    await buyProduct('unlock_all');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeOnTheScreen();
  });

  it('returns to the same state with a restore after a reinstall', async () => {
    const { billing } = await renderApp();
    await buyProduct('unlock_all');
    screen.unmount();
    // Offline at launch, so that the launch check cannot be what restores the purchase.
    billing.isOffline = true;
    await renderApp({ services: { billing } });
    billing.isOffline = false;
    expect(getOpenChapterCount()).toBe(1);

    await pressButton('Settings');
    await pressButton('Restore purchases');
    await pressButton('Go back');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeOnTheScreen();
  });
});

describe('acceptance check 10: bundle purchase', () => {
  it('opens all chapters and removes the ad', async () => {
    await renderApp();

    await buyProduct('unlock_all_no_ads');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeNull();
  });
});

describe('acceptance check 12: offline', () => {
  async function renderOfflineApp() {
    const device = await createTestDevice();
    device.billing.isOffline = true;
    await launchApp(device);
    return device;
  }

  it('completes and records a set', async () => {
    const { database } = await renderOfflineApp();

    await pressButton('Start new');
    await answerQuestions(10, 'correct');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
    expect(database.getRows('AnswerLog')).toHaveLength(10);
  });

  it('shows the offline message for Buy', async () => {
    await renderOfflineApp();
    await openUnlock();

    await pressButton('Buy');

    expect(screen.getByRole('alert')).toHaveTextContent(OFFLINE_MESSAGE);
  });
});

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

    expect(database.getRows('Entitlement')).toEqual([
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

  it('shows an error and unlocks nothing when the commit fails', async () => {
    await buyWithFailingCommit();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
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
