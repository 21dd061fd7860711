import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton } from '../support/interactions';
import { resumeAppAt } from '../support/renderApp';
import {
  buyProduct,
  getOpenChapterCount,
  openUnlock,
  queryAd,
  returnToForeground,
} from '../support/serviceInteractions';
import {
  applyStoreChange,
  renderAppWithStore,
} from '../support/storeSimulators/renderAppWithStore';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

async function renderOwnerApp() {
  const app = await renderAppWithStore();
  await buyProduct('unlock_all_no_ads');
  return app;
}

describe('a purchase through the production adapter', () => {
  it('opens every chapter and removes the ad', async () => {
    await renderOwnerApp();

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeNull();
  });

  it('is finished with the store', async () => {
    const { store } = await renderOwnerApp();

    expect(store.countUnfinishedPurchases()).toBe(0);
  });

  it('is stored and finished at the next launch if its write failed', async () => {
    allowConsoleOutput(/Injected fault/);
    const { device, store, killApp, openApp } = await renderAppWithStore();
    device.database.shouldFail = (sql) => sql === 'COMMIT';
    await buyProduct('unlock_all');
    killApp();
    expect(store.countUnfinishedPurchases()).toBe(1);
    device.database.shouldFail = () => false;

    await openApp();

    expect(getOpenChapterCount()).toBe(6);
    expect(store.countUnfinishedPurchases()).toBe(0);
  });

  it.each([
    { paymentOutcome: 'declined', expectedErrorCount: 1 },
    { paymentOutcome: 'cancelled', expectedErrorCount: 0 },
  ] as const)(
    'unlocks nothing and shows $expectedErrorCount errors when $paymentOutcome',
    async ({ paymentOutcome, expectedErrorCount }) => {
      const { store } = await renderAppWithStore();
      store.paymentOutcome = paymentOutcome;

      await buyProduct('unlock_all');

      expect(getOpenChapterCount()).toBe(1);
      expect(screen.queryAllByText(/couldn't complete/)).toHaveLength(expectedErrorCount);
    },
  );
});

describe('a reinstall', () => {
  it('unlocks at launch', async () => {
    const { store, killApp } = await renderOwnerApp();
    killApp();

    await renderAppWithStore(store);

    expect(getOpenChapterCount()).toBe(6);
  });

  it('unlocks with "Restore purchases" if the reply at launch omitted the product', async () => {
    const { store, killApp } = await renderOwnerApp();
    killApp();
    store.isOmittingPurchases = true;
    await renderAppWithStore(store);
    store.isOmittingPurchases = false;
    await openUnlock();

    await pressButton('Restore purchases');
    await pressButton('Close');

    expect(getOpenChapterCount()).toBe(6);
  });
});

describe('a reply that omits the owned product', () => {
  it('changes nothing', async () => {
    const { store, killApp, openApp } = await renderOwnerApp();
    killApp();
    store.isOmittingPurchases = true;

    await openApp();

    expect(getOpenChapterCount()).toBe(6);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a refund', () => {
  it('with the app open locks at once on the App Store only, since Play sends no event', async () => {
    const { store } = await renderOwnerApp();

    await applyStoreChange(() => store.refundPurchases());
    await returnToForeground();

    expect(getOpenChapterCount()).toBe(Platform.OS === 'ios' ? 1 : 6);
  });

  it('with the app closed locks after three replies that span 14 days', async () => {
    const { store, killApp, openApp } = await renderOwnerApp();
    killApp();
    store.refundPurchases();
    await openApp();
    await resumeAppAt('2027-10-25T09:00');
    expect(getOpenChapterCount()).toBe(6);

    await returnToForeground();

    expect(getOpenChapterCount()).toBe(1);
  });
});
