import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import {
  BILLING_UNAVAILABLE,
  createPlayStoreFixture,
  createPurchasesResponse,
  ERROR_CASES,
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

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

const NON_GRANTING_CASES = [
  { purchaseState: PENDING_STATE },
  { purchaseState: UNSPECIFIED_STATE },
  { productIds: ['unknown'] },
];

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

  it.each(ERROR_CASES.filter(({ responseCode }) => responseCode !== BILLING_UNAVAILABLE))(
    'reports $name as unreachable',
    async ({ responseCode }) => {
      expect(await getProducts({ responseCode, products: [] })).toEqual(EXPECTED_UNREACHABLE_ERROR);
    },
  );

  it('reports BILLING_UNAVAILABLE as a store error', async () => {
    const result = await getProducts({ responseCode: BILLING_UNAVAILABLE, products: [] });
    expect(result).toEqual(EXPECTED_STORE_ERROR);
  });
});

function createFixture(queryResponse: PlayPurchasesResponse) {
  const acknowledgePurchase = jest.fn().mockResolvedValue(OK);
  const queryPurchases = jest.fn().mockResolvedValue(queryResponse);
  const { billing } = createPlayStoreFixture({ acknowledgePurchase, queryPurchases });
  return { billing, acknowledgePurchase, queryPurchases };
}

describe.each(['getOwnedProductIds', 'restorePurchases'] as const)('%s', (methodName) => {
  it.each([true, false])(
    'returns a purchase whose isAcknowledged is %s',
    async (isAcknowledged) => {
      const { billing } = createFixture(createPurchasesResponse({ isAcknowledged }));
      expect(await billing[methodName]()).toEqual({ status: 'success', purchases: [PURCHASE] });
    },
  );

  it.each(NON_GRANTING_CASES)('ignores a purchase with %j', async (overrides) => {
    const { billing } = createFixture(createPurchasesResponse(overrides));
    expect(await billing[methodName]()).toEqual({ status: 'success', purchases: [] });
  });

  it.each(ERROR_CASES)(
    'reports $name as an error',
    async ({ responseCode, isStoreUnreachable }) => {
      const { billing } = createFixture({ responseCode, purchases: [] });
      expect(await billing[methodName]()).toEqual({ status: 'error', isStoreUnreachable });
    },
  );
});

describe('finishPurchase', () => {
  it('acknowledges the purchase by its token', async () => {
    const { billing, acknowledgePurchase } = createFixture(createPurchasesResponse());
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
  });

  it('does not acknowledge a purchase twice', async () => {
    const { billing, acknowledgePurchase, queryPurchases } =
      createFixture(createPurchasesResponse());
    await billing.finishPurchase(PURCHASE);
    queryPurchases.mockResolvedValue(createPurchasesResponse({ isAcknowledged: true }));
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  it('does not acknowledge a PENDING purchase', async () => {
    const { billing, acknowledgePurchase } = createFixture(
      createPurchasesResponse({ purchaseState: PENDING_STATE }),
    );
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('acknowledges a purchase that the query omits', async () => {
    const { billing, acknowledgePurchase } = createFixture({ responseCode: OK, purchases: [] });
    await billing.finishPurchase(PURCHASE);
    expect(acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.transactionId);
  });

  it('repeats a failed acknowledgement on the next call', async () => {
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

  it.each(NON_GRANTING_CASES)('ignores a purchase with %j', (overrides) => {
    const { emitter, listener } = subscribeListener();
    emitter.emitEvent(createPurchasesResponse(overrides));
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
