import { createAppStoreFixture, createTransaction, PURCHASE } from './testSupport/appStoreFixture';
import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import type { AppStoreTransaction } from '../../../../modules/store-billing';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

const UNVERIFIED_BUNDLE = createTransaction({
  id: '2',
  productId: 'unlock_all_no_ads',
  isVerified: false,
});

function createBilling(entitlements: AppStoreTransaction[]) {
  return createAppStoreFixture({ getCurrentEntitlements: async () => entitlements }).billing;
}

describe.each(['getOwnedPurchases', 'restorePurchases'] as const)('%s', (methodName) => {
  it('returns a verified entitlement', async () => {
    const billing = createBilling([createTransaction()]);
    expect(await billing[methodName]()).toEqual({ status: 'success', purchases: [PURCHASE] });
  });

  it('succeeds with no purchases when nothing is owned', async () => {
    expect(await createBilling([])[methodName]()).toEqual({ status: 'success', purchases: [] });
  });

  it('fails instead of reporting an unverified product as absent', async () => {
    expect(await createBilling([UNVERIFIED_BUNDLE])[methodName]()).toEqual(EXPECTED_STORE_ERROR);
  });
});

describe('getOwnedPurchases', () => {
  it.each([
    { isRevoked: true },
    { productId: 'unknown' },
    { productId: 'unknown', isVerified: false },
  ])('ignores an entitlement with %j', async (overrides) => {
    const billing = createBilling([createTransaction(overrides)]);
    expect(await billing.getOwnedPurchases()).toEqual({ status: 'success', purchases: [] });
  });

  it('ignores an unverified duplicate of a verified product', async () => {
    const billing = createBilling([
      createTransaction({ id: '2', isVerified: false }),
      createTransaction(),
    ]);
    expect(await billing.getOwnedPurchases()).toEqual({
      status: 'success',
      purchases: [PURCHASE],
    });
  });

  it('fails when one of two products is unverified', async () => {
    const billing = createBilling([createTransaction(), UNVERIFIED_BUNDLE]);
    expect(await billing.getOwnedPurchases()).toEqual(EXPECTED_STORE_ERROR);
  });

  it('does not prompt for sign-in', async () => {
    const syncTransactions = jest.fn();
    await createAppStoreFixture({ syncTransactions }).billing.getOwnedPurchases();
    expect(syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  it('restores the verified product when the other is unverified', async () => {
    const billing = createBilling([createTransaction(), UNVERIFIED_BUNDLE]);
    expect(await billing.restorePurchases()).toEqual({ status: 'success', purchases: [PURCHASE] });
  });

  it('returns an entitlement that the sync downloads', async () => {
    let entitlements: AppStoreTransaction[] = [];
    const { billing } = createAppStoreFixture({
      getCurrentEntitlements: async () => entitlements,
      syncTransactions: async () => {
        entitlements = [createTransaction()];
        return { status: 'success' };
      },
    });
    expect(await billing.restorePurchases()).toEqual({ status: 'success', purchases: [PURCHASE] });
  });

  it.each([
    ['userCancelled', { status: 'cancelled' }],
    ['networkError', EXPECTED_UNREACHABLE_ERROR],
  ] as const)('reports the sync error code %s as %j', async (errorCode, expectedResult) => {
    const { billing } = createAppStoreFixture({
      syncTransactions: async () => ({ status: 'error', errorCode }),
    });
    expect(await billing.restorePurchases()).toEqual(expectedResult);
  });
});
