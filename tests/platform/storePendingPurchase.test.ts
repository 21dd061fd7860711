import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../support/interactions';
import { resumeAppAt } from '../support/renderApp';
import { buyProduct, getOpenChapterCount, openUnlock } from '../support/serviceInteractions';
import {
  applyStoreChange,
  renderAppWithStore,
} from '../support/storeSimulators/renderAppWithStore';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

async function renderPendingApp() {
  const app = await renderAppWithStore();
  app.store.paymentOutcome = 'pending';
  await buyProduct('unlock_all');
  app.killApp();
  await app.openApp();
  return app;
}

function isPendingShown() {
  return screen.queryByText('Purchase pending') !== null;
}

describe('a pending purchase through the production adapter, after a restart', () => {
  it('is still shown, and unlocks nothing', async () => {
    await renderPendingApp();
    expect(getOpenChapterCount()).toBe(1);

    await openUnlock();

    expect(isPendingShown()).toBe(true);
  });

  it('is reported by "Restore purchases"', async () => {
    await renderPendingApp();
    await openUnlock();

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your purchase is still pending/);
  });

  it('unlocks and is finished when approved with the app open', async () => {
    const { store } = await renderPendingApp();

    await applyStoreChange(() => store.approvePendingPurchases());

    expect(getOpenChapterCount()).toBe(6);
    expect(store.countUnfinishedPurchases()).toBe(0);
  });

  it('unlocks and says so when approved with the app closed', async () => {
    const { store, killApp, openApp } = await renderPendingApp();
    killApp();
    store.approvePendingPurchases();

    await openApp();

    expect(getOpenChapterCount()).toBe(6);
    expect(screen.getByRole('alert')).toHaveTextContent('Your purchase is complete. Thank you!');
  });

  it('goes at once when declined on Play only, since the App Store never says', async () => {
    const { store } = await renderPendingApp();
    await openUnlock();
    store.declinePendingPurchases();

    await resumeAppAt('2027-10-13T08:59');

    expect(isPendingShown()).toBe(Platform.OS === 'ios');
  });

  it('outlasts three days on Play only, which still lists it', async () => {
    await renderPendingApp();
    await openUnlock();

    await resumeAppAt('2027-10-13T09:01');

    expect(isPendingShown()).toBe(Platform.OS === 'android');
  });

  it('is found after a reinstall on Play only', async () => {
    const { store, killApp } = await renderPendingApp();
    killApp();

    await renderAppWithStore(store);
    await openUnlock();

    expect(isPendingShown()).toBe(Platform.OS === 'android');
  });
});
