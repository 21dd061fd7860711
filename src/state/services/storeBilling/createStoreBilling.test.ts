import { getNetworkStateAsync } from 'expo-network';

import { createStoreBilling } from './createStoreBilling';
import { createAppStoreFixture, PURCHASE } from './testSupport/appStoreFixture';
import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import type { AppStoreModule } from '../../../../modules/store-billing';
import { allowConsoleOutput } from '../../../../tests/support/consoleGuard';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const getNetworkState = jest.mocked(getNetworkStateAsync);
const rejectCall = () => Promise.reject(new Error('native call failed'));

beforeEach(() => {
  getNetworkState.mockResolvedValue({ isInternetReachable: true });
  allowConsoleOutput(/native call failed/);
});

describe.each(['getProducts', 'buyProduct', 'restorePurchases', 'getOwnedPurchases'] as const)(
  '%s',
  (methodName) => {
    it('reports a store error without a native module', async () => {
      expect(await createStoreBilling(null)[methodName]('unlock_all')).toEqual(
        EXPECTED_STORE_ERROR,
      );
    });

    it('reports unreachable without internet access', async () => {
      getNetworkState.mockResolvedValue({ isConnected: true, isInternetReachable: false });
      const { billing } = createAppStoreFixture();
      expect(await billing[methodName]('unlock_all')).toEqual(EXPECTED_UNREACHABLE_ERROR);
    });
  },
);

describe('the reachability check', () => {
  it('fails when isInternetReachable is undefined', async () => {
    getNetworkState.mockResolvedValue({ isConnected: true });
    const { billing } = createAppStoreFixture();
    expect(await billing.getOwnedPurchases()).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });

  it('fails when getNetworkStateAsync rejects', async () => {
    getNetworkState.mockImplementation(rejectCall);
    const { billing } = createAppStoreFixture();
    expect(await billing.getOwnedPurchases()).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });

  it.each<[string, AppStoreModule['getProducts']]>([
    ['returns an error', async () => ({ status: 'error', errorCode: 'other' })],
    ['is empty', async () => ({ status: 'success', products: [] })],
    ['rejects', rejectCall],
  ])('fails when the product lookup %s', async (_, getProducts) => {
    const { billing } = createAppStoreFixture({ getProducts });
    expect(await billing.getOwnedPurchases()).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });
});

describe('without a native module', () => {
  it('resolves finishPurchase', async () => {
    await expect(createStoreBilling(null).finishPurchase(PURCHASE)).resolves.toBeUndefined();
  });

  it('returns an unsubscribe function', () => {
    expect(createStoreBilling(null).subscribeToPurchases(jest.fn())).not.toThrow();
  });
});

describe('when a native call rejects', () => {
  it.each(['buyProduct', 'restorePurchases', 'getOwnedPurchases'] as const)(
    'reports a store error from %s',
    async (methodName) => {
      const { billing } = createAppStoreFixture({
        purchaseProduct: rejectCall,
        getCurrentEntitlements: rejectCall,
      });
      expect(await billing[methodName]('unlock_all')).toEqual(EXPECTED_STORE_ERROR);
    },
  );

  it('resolves finishPurchase', async () => {
    const { billing } = createAppStoreFixture({ finishTransaction: rejectCall });
    await expect(billing.finishPurchase(PURCHASE)).resolves.toBeUndefined();
  });

  it('allows the next purchase', async () => {
    const purchaseProduct = jest
      .fn()
      .mockImplementationOnce(rejectCall)
      .mockResolvedValue({ status: 'pending' });
    const { billing } = createAppStoreFixture({ purchaseProduct });
    await billing.buyProduct('unlock_all');
    expect(await billing.buyProduct('unlock_all')).toEqual({ status: 'pending' });
  });
});

describe('purchase preconditions', () => {
  it('refuses a product that the lookup omits', async () => {
    const { billing } = createAppStoreFixture({
      getProducts: async () => ({
        status: 'success',
        products: [{ id: 'unlock_all', displayPrice: '¥800' }],
      }),
    });
    expect(await billing.buyProduct('unlock_all_no_ads')).toEqual(EXPECTED_STORE_ERROR);
  });

  it('refuses a second purchase while one is in progress', async () => {
    const { billing } = createAppStoreFixture();
    const results = await Promise.all([
      billing.buyProduct('unlock_all'),
      billing.buyProduct('unlock_all_no_ads'),
    ]);
    expect(results.map((result) => result.status)).toEqual(['success', 'error']);
  });
});
