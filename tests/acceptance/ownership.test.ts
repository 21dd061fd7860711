import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, renderApp, restartApp, waitForIdle } from '../support/renderApp';
import {
  buyProduct,
  completePurchase,
  getOpenChapterCount,
  getStoredProductIds,
  queryAd,
  returnToForeground,
  revokePurchase,
} from '../support/serviceInteractions';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const STORE_DELAY_MS = 30_000;

describe.each([
  ['at launch', restartApp],
  ['on foreground', returnToForeground],
])('the ownership check %s', (_trigger, runOwnershipCheck) => {
  it('adds a product that the store account owns', async () => {
    const device = await renderApp();
    jest.spyOn(device.billing, 'getOwnedPurchases').mockResolvedValue({
      status: 'success',
      purchases: [{ productId: 'unlock_all', transactionId: 'other-device-1' }],
    });

    await runOwnershipCheck(device);

    expect(getOpenChapterCount()).toBe(6);
  });

  it('keeps a product that one successful reply lacks', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all_no_ads' });
    await device.billing.revokePurchase('unlock_all_no_ads', { shouldNotify: false });

    await runOwnershipCheck(device);

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeNull();
  });

  it.each([true, false])(
    'silently keeps both flags after an error with isStoreUnreachable %s',
    async (isStoreUnreachable) => {
      const device = await renderApp({ ownedProductId: 'unlock_all_no_ads' });
      jest
        .spyOn(device.billing, 'getOwnedPurchases')
        .mockResolvedValue({ status: 'error', isStoreUnreachable });

      await runOwnershipCheck(device);

      expect(getOpenChapterCount()).toBe(6);
      expect(queryAd()).toBeNull();
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );
});

describe('a slow ownership reply', () => {
  async function requestSlowReply({ billing }: TestDevice) {
    billing.delayMs = STORE_DELAY_MS;
    await returnToForeground();
    billing.delayMs = 0;
  }

  it('does not delay Home, which shows the stored flags', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    device.billing.delayMs = STORE_DELAY_MS;

    await restartApp(device);

    expect(getOpenChapterCount()).toBe(6);
  });

  it('cannot undo a purchase made after the request', async () => {
    const device = await renderApp();
    await requestSlowReply(device);
    await buyProduct('unlock_all');

    await advanceTime(STORE_DELAY_MS);

    expect(getStoredProductIds(device)).toEqual(['unlock_all']);
  });

  it('cannot undo a revocation delivered after the request', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await requestSlowReply(device);
    await revokePurchase(device, 'unlock_all');

    await advanceTime(STORE_DELAY_MS);

    expect(getStoredProductIds(device)).toEqual([]);
  });

  it('cannot replace the transaction id of a product bought again after the request', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await requestSlowReply(device);
    await revokePurchase(device, 'unlock_all');
    await buyProduct('unlock_all');

    await advanceTime(STORE_DELAY_MS);

    expect(device.database.getRows('Entitlement')).toMatchObject([
      { transactionId: 'unlock_all-2' },
    ]);
  });
});

describe('a revocation', () => {
  async function renderAppWithBothProducts() {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await completePurchase(device, 'unlock_all_no_ads');
    return device;
  }

  it('of the only product locks the chapters and says why', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });

    await revokePurchase(device, 'unlock_all');

    expect(getOpenChapterCount()).toBe(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/no longer lists your purchase/);
  });

  it('of the bundle leaves the flags of unlock_all', async () => {
    const device = await renderAppWithBothProducts();

    await revokePurchase(device, 'unlock_all_no_ads');

    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeOnTheScreen();
  });

  it('of unlock_all leaves the flags of the bundle', async () => {
    const device = await renderAppWithBothProducts();

    await revokePurchase(device, 'unlock_all');

    expect(getStoredProductIds(device)).toEqual(['unlock_all_no_ads']);
    expect(getOpenChapterCount()).toBe(6);
    expect(queryAd()).toBeNull();
  });

  it('of an earlier transaction leaves a product that was bought again', async () => {
    const device = await createTestDevice({ ownedProductId: 'unlock_all' });
    const subscribeSpy = jest.spyOn(device.billing, 'subscribeToPurchases');
    await launchApp(device);
    const [emitEvent] = subscribeSpy.mock.lastCall!;
    const purchase = { productId: 'unlock_all', transactionId: 'unlock_all-0' } as const;

    await act(async () => emitEvent({ type: 'revoked', purchase }));
    await waitForIdle();

    expect(getOpenChapterCount()).toBe(6);
  });
});

describe('a revocation when nothing is owned', () => {
  it('finishes the transaction', async () => {
    const device = await createTestDevice({ ownedProductId: 'unlock_all' });
    // Offline at launch, so that the entitlement is never stored.
    device.billing.isOffline = true;
    await launchApp(device);

    await revokePurchase(device, 'unlock_all');

    expect(device.billing.finishedPurchases).toMatchObject([{ productId: 'unlock_all' }]);
  });
});
