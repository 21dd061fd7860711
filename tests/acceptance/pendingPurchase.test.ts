import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import {
  buyProduct,
  completePurchase,
  getStoredProductIds,
  openUnlock,
} from '../support/serviceInteractions';

async function renderPendingApp() {
  const device = await renderApp();
  device.billing.scriptedOutcomes.push('pending');
  await buyProduct('unlock_all');
  return device;
}

describe('a stored pending purchase', () => {
  it('is named on Unlock after an offline restart', async () => {
    const device = await renderPendingApp();
    device.billing.isOffline = true;
    await restartApp(device);

    await openUnlock();

    expect(screen.getByText(/confirms your payment for “Unlock all questions”/)).toBeOnTheScreen();
  });

  it('is shown in Settings', async () => {
    await renderPendingApp();

    await pressButton('Settings');

    expect(getButton(/^Unlock all questions/)).toHaveTextContent(/Pending/);
  });

  it('is deleted when it completes', async () => {
    const device = await renderPendingApp();

    await completePurchase(device, 'unlock_all');

    expect(device.database.getRows('PendingPurchase')).toEqual([]);
  });
});

describe('a pending purchase whose write fails', () => {
  it('is still shown', async () => {
    allowConsoleOutput(/Injected fault/);
    const { billing, database } = await renderApp();
    billing.scriptedOutcomes.push('pending');
    database.shouldFail = (sql) => sql === 'COMMIT';
    await openUnlock();

    await pressButton(/^Buy/);

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });
});

describe('Buy while a purchase is pending', () => {
  it.each([
    { buttonName: 'Keep waiting', expectedProductIds: [] },
    { buttonName: 'Buy anyway', expectedProductIds: ['unlock_all_no_ads'] },
  ])(
    'warns, and stores $expectedProductIds on "$buttonName"',
    async ({ buttonName, expectedProductIds }) => {
      const device = await renderPendingApp();
      await openUnlock();
      await pressButton(/^Buy/);
      expect(screen.getByText(/you may be charged for both/)).toBeOnTheScreen();

      await pressButton(buttonName);

      expect(getStoredProductIds(device)).toEqual(expectedProductIds);
    },
  );
});
