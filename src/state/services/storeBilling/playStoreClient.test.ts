import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import {
  BILLING_UNAVAILABLE,
  createPlayStoreFixture,
  createPurchasesResponse,
  ITEM_UNAVAILABLE,
  NETWORK_ERROR,
  OK,
  PENDING_STATE,
  PURCHASE,
  UNSPECIFIED_STATE,
} from './testSupport/playStoreFixture';
import type {
  PlayProductsResponse,
  PlayPurchasesResponse,
} from '../../../../modules/store-billing';
import { allowConsoleOutput } from '../../../../tests/support/consoleGuard';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

describe('getProducts', () => {
  function getProducts(response: PlayProductsResponse) {
    const { billing } = createPlayStoreFixture({ queryProductDetails: async () => response });
    return billing.getProducts();
  }

  it('returns the localized price of each product', async () => {
    expect(await createPlayStoreFixture().billing.getProducts()).toEqual({
      status: 'success',
      products: [
        { id: 'unlock_all', price: '¥800' },
        { id: 'unlock_all_no_ads', price: '¥800' },
      ],
    });
  });

  it.each([
    { productId: 'unknown', formattedPrice: '¥100' },
    { productId: 'unlock_all_no_ads', formattedPrice: null },
  ])('ignores the product %j', async (product) => {
    const products = [product, { productId: 'unlock_all', formattedPrice: '¥800' }];
    const result = await getProducts({ responseCode: OK, products });
    expect(result).toMatchObject({ products: [{ id: 'unlock_all' }] });
  });

  it('reports a failed lookup as unreachable, even with products', async () => {
    const products = [{ productId: 'unlock_all', formattedPrice: '¥800' }];
    const result = await getProducts({ responseCode: ITEM_UNAVAILABLE, products });
    expect(result).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });

  it('reports BILLING_UNAVAILABLE as a store error', async () => {
    const result = await getProducts({ responseCode: BILLING_UNAVAILABLE, products: [] });
    expect(result).toEqual(EXPECTED_STORE_ERROR);
  });
});

function createFixture(queryResponse: PlayPurchasesResponse) {
  const acknowledgePurchase = jest.fn().mockResolvedValue(OK);
  const { billing } = createPlayStoreFixture({
    acknowledgePurchase,
    queryPurchases: async () => queryResponse,
  });
  return { billing, acknowledgePurchase };
}

describe('getOwnedPurchases', () => {
  it.each([true, false])(
    'returns a purchase whose isAcknowledged is %s',
    async (isAcknowledged) => {
      const { billing } = createFixture(createPurchasesResponse({ isAcknowledged }));
      expect(await billing.getOwnedPurchases()).toEqual({
        status: 'success',
        purchases: [PURCHASE],
        pendingProductIds: [],
      });
    },
  );

  it('leaves the purchase unacknowledged', async () => {
    const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse());
    await billing.getOwnedPurchases();
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('reports a PENDING purchase as pending, not owned', async () => {
    const { billing } = createFixture(createPurchasesResponse({ purchaseState: PENDING_STATE }));
    expect(await billing.getOwnedPurchases()).toEqual({
      status: 'success',
      purchases: [],
      pendingProductIds: [PURCHASE.productId],
    });
  });

  it.each([
    { purchaseState: UNSPECIFIED_STATE },
    { productIds: ['unknown'] },
    { productIds: ['unknown'], purchaseState: PENDING_STATE },
  ])('ignores a purchase with %j', async (overrides) => {
    const { billing } = createFixture(createPurchasesResponse(overrides));
    expect(await billing.getOwnedPurchases()).toEqual({
      status: 'success',
      purchases: [],
      pendingProductIds: [],
    });
  });

  it.each([
    { name: 'SERVICE_TIMEOUT', responseCode: -3, isStoreUnreachable: true },
    { name: 'SERVICE_DISCONNECTED', responseCode: -1, isStoreUnreachable: true },
    { name: 'SERVICE_UNAVAILABLE', responseCode: 2, isStoreUnreachable: true },
    { name: 'NETWORK_ERROR', responseCode: 12, isStoreUnreachable: true },
    { name: 'BILLING_UNAVAILABLE', responseCode: 3, isStoreUnreachable: false },
  ])(
    'reports $name with isStoreUnreachable $isStoreUnreachable',
    async ({ responseCode, isStoreUnreachable }) => {
      const { billing } = createFixture({ responseCode, purchases: [] });
      expect(await billing.getOwnedPurchases()).toEqual({ status: 'error', isStoreUnreachable });
    },
  );
});

describe('restorePurchases', () => {
  it('returns an owned purchase', async () => {
    const { billing } = createFixture(createPurchasesResponse());
    expect(await billing.restorePurchases()).toMatchObject({ purchases: [PURCHASE] });
  });
});

describe('finishPurchase', () => {
  it('acknowledges the purchase by its token', async () => {
    const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse());
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
  });

  it.each([{ isAcknowledged: true }, { purchaseState: PENDING_STATE }])(
    'does not acknowledge a purchase with %j',
    async (overrides) => {
      const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse(overrides));
      await billing.finishPurchase(PURCHASE);
      expect(acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  it('acknowledges a purchase that the query omits', async () => {
    const { billing, acknowledgePurchase } = createFixture(
      createPurchasesResponse({ purchaseToken: 'token-2', isAcknowledged: true }),
    );
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
  });

  it('logs the response code of a failed acknowledgement', async () => {
    allowConsoleOutput(/acknowledgePurchase returned/);
    const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse());
    acknowledgePurchase.mockResolvedValue(NETWORK_ERROR);
    await billing.finishPurchase(PURCHASE);
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('responseCode 12'));
  });

  it('repeats a failed acknowledgement on the next call', async () => {
    allowConsoleOutput(/acknowledgePurchase returned/);
    const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse());
    acknowledgePurchase.mockResolvedValueOnce(NETWORK_ERROR);
    await billing.finishPurchase(PURCHASE);
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('subscribeToPurchases', () => {
  function subscribeListener() {
    const { billing, emitter } = createPlayStoreFixture();
    const listener = jest.fn();
    return { emitter, listener, unsubscribe: billing.subscribeToPurchases(listener) };
  }

  it('reports a purchase completed outside buyProduct', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createPurchasesResponse());
    expect(listener.mock.calls).toEqual([[{ type: 'purchased', purchase: PURCHASE }]]);
  });

  it('ignores a PENDING purchase', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createPurchasesResponse({ purchaseState: PENDING_STATE }));
    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores an event with an error code', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent({ ...createPurchasesResponse(), responseCode: NETWORK_ERROR });
    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const { emitter, listener, unsubscribe } = subscribeListener();
    unsubscribe();
    emitter.emitEvent(createPurchasesResponse());
    expect(listener).not.toHaveBeenCalled();
  });
});
