import { screen } from '@testing-library/react-native';

import type { RestoreResult } from '../../src/state/services/billing';
import { allowConsoleOutput } from '../support/consoleGuard';
import { getButton, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { getStoredProductIds, OFFLINE_MESSAGE, openUnlock } from '../support/serviceInteractions';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const UNLOCK_ALL_RESULT: RestoreResult = {
  status: 'success',
  purchases: [{ productId: 'unlock_all', transactionId: 'restored-1' }],
};

async function restorePurchases(device: TestDevice, result: RestoreResult) {
  jest.spyOn(device.billing, 'restorePurchases').mockResolvedValue(result);
  await pressButton('Restore purchases');
}

describe('Restore purchases', () => {
  it.each([
    ['Settings', 'Settings'],
    ['Unlock', 'History, locked'],
  ])('restores an owned product from %s', async (_screenName, buttonName) => {
    const device = await renderApp();
    await pressButton(buttonName);

    await restorePurchases(device, UNLOCK_ALL_RESULT);

    expect(screen.getByRole('alert')).toHaveTextContent('Purchases restored');
    expect(getStoredProductIds(device)).toEqual(['unlock_all']);
  });

  it.each<[string, RestoreResult]>([
    ['No purchases found for this store account.', { status: 'success', purchases: [] }],
    [OFFLINE_MESSAGE, { status: 'error', isStoreUnreachable: true }],
    [
      "The store couldn't restore purchases. Try again.",
      { status: 'error', isStoreUnreachable: false },
    ],
  ])('says "%s" for the result %j', async (expectedMessage, result) => {
    const device = await renderApp();
    await openUnlock();

    await restorePurchases(device, result);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it("shows no message when the store's sign-in is cancelled", async () => {
    const device = await renderApp();
    await openUnlock();

    await restorePurchases(device, { status: 'cancelled' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each<[string, RestoreResult]>([
    ['is empty', { status: 'success', purchases: [] }],
    ['has only another product', UNLOCK_ALL_RESULT],
  ])('keeps a stored product when the result %s', async (_description, result) => {
    const device = await renderApp({ ownedProductId: 'unlock_all_no_ads' });
    await pressButton('Settings');

    await restorePurchases(device, result);

    expect(getStoredProductIds(device)).toContain('unlock_all_no_ads');
  });

  it('reports a failed write instead of success', async () => {
    allowConsoleOutput(/Injected fault/);
    const device = await renderApp();
    await openUnlock();
    device.database.shouldFail = (sql) => sql.includes('Entitlement');

    await restorePurchases(device, UNLOCK_ALL_RESULT);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your purchase is paid/);
  });

  it('is busy and disables Buy until the store replies', async () => {
    const { billing } = await renderApp();
    await openUnlock();
    billing.delayMs = 10_000;

    await pressButton('Restore purchases');

    expect(getButton('Restore purchases')).toBeBusy();
    expect(getButton(/^Buy/)).toBeDisabled();
  });

  it('never runs without a tap, since it can show a sign-in prompt', async () => {
    const device = await createTestDevice();
    const restoreSpy = jest.spyOn(device.billing, 'restorePurchases');

    await launchApp(device);
    await openUnlock();

    expect(restoreSpy).not.toHaveBeenCalled();
  });
});
