import { createAppStoreFixture, createTransaction, PURCHASE } from './testSupport/appStoreFixture';
import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

describe('getProducts', () => {
  it('returns the localized price of each product', async () => {
    expect(await createAppStoreFixture().billing.getProducts()).toEqual({
      status: 'success',
      products: [
        { id: 'unlock_all', price: '¥800' },
        { id: 'unlock_all_no_ads', price: '¥800' },
      ],
    });
  });

  it('ignores an unknown product id', async () => {
    const products = ['unknown', 'unlock_all'].map((id) => ({ id, displayPrice: '¥800' }));
    const { billing } = createAppStoreFixture({
      getProducts: async () => ({ status: 'success', products }),
    });
    expect(await billing.getProducts()).toMatchObject({ products: [{ id: 'unlock_all' }] });
  });
});

describe('buyProduct', () => {
  it('purchases the requested product', async () => {
    const purchaseProduct = jest.fn().mockResolvedValue({ status: 'pending' });
    await createAppStoreFixture({ purchaseProduct }).billing.buyProduct('unlock_all_no_ads');
    expect(purchaseProduct).toHaveBeenCalledWith('unlock_all_no_ads');
  });

  it('returns the id of a verified transaction', async () => {
    const { billing } = createAppStoreFixture();
    expect(await billing.buyProduct('unlock_all')).toEqual({
      status: 'success',
      transactionId: PURCHASE.transactionId,
    });
  });

  it('leaves the transaction unfinished', async () => {
    const finishTransaction = jest.fn();
    await createAppStoreFixture({ finishTransaction }).billing.buyProduct('unlock_all');
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it.each([{ isVerified: false }, { isRevoked: true }])(
    'does not grant a transaction with %j',
    async (overrides) => {
      const transaction = createTransaction(overrides);
      const { billing } = createAppStoreFixture({
        purchaseProduct: async () => ({ status: 'success', transaction }),
      });
      expect(await billing.buyProduct('unlock_all')).toEqual(EXPECTED_STORE_ERROR);
    },
  );

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ] as const)('reports the %s result as %s', async (status, expectedStatus) => {
    const { billing } = createAppStoreFixture({ purchaseProduct: async () => ({ status }) });
    expect(await billing.buyProduct('unlock_all')).toEqual({ status: expectedStatus });
  });

  it.each([
    ['userCancelled', { status: 'cancelled' }],
    ['networkError', EXPECTED_UNREACHABLE_ERROR],
    ['urlError', EXPECTED_UNREACHABLE_ERROR],
    ['other', EXPECTED_STORE_ERROR],
  ] as const)('reports the error code %s as %j', async (errorCode, expectedResult) => {
    const { billing } = createAppStoreFixture({
      purchaseProduct: async () => ({ status: 'error', errorCode }),
    });
    expect(await billing.buyProduct('unlock_all')).toEqual(expectedResult);
  });
});

describe('finishPurchase', () => {
  it('finishes the transaction by its id', async () => {
    const finishTransaction = jest.fn();
    await createAppStoreFixture({ finishTransaction }).billing.finishPurchase(PURCHASE);
    expect(finishTransaction).toHaveBeenCalledWith(PURCHASE.transactionId);
  });
});

describe('subscribeToPurchases', () => {
  function subscribeListener() {
    const { billing, emitter } = createAppStoreFixture();
    const listener = jest.fn();
    return { emitter, listener, unsubscribe: billing.subscribeToPurchases(listener) };
  }

  it('reports a purchase completed outside buyProduct', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createTransaction());
    expect(listener.mock.calls).toEqual([[{ type: 'purchased', purchase: PURCHASE }]]);
  });

  it('reports a revocation', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createTransaction({ isRevoked: true }));
    expect(listener.mock.calls).toEqual([[{ type: 'revoked', purchase: PURCHASE }]]);
  });

  it.each([
    { isVerified: false },
    { isVerified: false, isRevoked: true },
    { productId: 'unknown' },
  ])('ignores a transaction with %j', (overrides) => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createTransaction(overrides));
    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const { emitter, listener, unsubscribe } = subscribeListener();
    unsubscribe();
    emitter.emitEvent(createTransaction());
    expect(listener).not.toHaveBeenCalled();
  });
});
