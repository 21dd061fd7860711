import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import {
  createPlayStoreFixture,
  createPurchasesResponse,
  ERROR_CASES,
  ITEM_ALREADY_OWNED,
  NETWORK_ERROR,
  OK,
  PENDING_STATE,
  PURCHASE,
  UNSPECIFIED_STATE,
  USER_CANCELED,
} from './testSupport/playStoreFixture';
import type { PlayPurchasesResponse, PlayStoreModule } from '../../../../modules/store-billing';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

const EXPECTED_SUCCESS = { status: 'success', transactionId: PURCHASE.transactionId };
const BUNDLE_EVENT = createPurchasesResponse({
  productIds: ['unlock_all_no_ads'],
  purchaseToken: 'token-2',
});

/** Buys unlock_all and emits `events` after launchBillingFlow has settled. */
async function runPurchase(
  events: PlayPurchasesResponse[],
  overrides: Partial<PlayStoreModule> = {},
) {
  const { billing, emitter } = createPlayStoreFixture(overrides);
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToPurchases(listener);
  const result = billing.buyProduct('unlock_all');
  await new Promise((resolve) => setTimeout(resolve, 0));
  events.forEach(emitter.emitEvent);
  return { result: await result, emitter, listener, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

describe('buyProduct', () => {
  it('returns the purchase token of a PURCHASED purchase', async () => {
    const { result } = await runPurchase([createPurchasesResponse()]);
    expect(result).toEqual(EXPECTED_SUCCESS);
  });

  it('leaves the purchase unacknowledged', async () => {
    const acknowledgePurchase = jest.fn();
    await runPurchase([createPurchasesResponse()], { acknowledgePurchase });
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('reports a PENDING purchase as pending', async () => {
    const { result } = await runPurchase([
      createPurchasesResponse({ purchaseState: PENDING_STATE }),
    ]);
    expect(result).toEqual({ status: 'pending' });
  });

  it('does not grant a purchase in UNSPECIFIED_STATE', async () => {
    const { result } = await runPurchase([
      createPurchasesResponse({ purchaseState: UNSPECIFIED_STATE }),
    ]);
    expect(result).toEqual(EXPECTED_STORE_ERROR);
  });

  it('reports USER_CANCELED as cancelled', async () => {
    const { result } = await runPurchase([{ responseCode: USER_CANCELED, purchases: [] }]);
    expect(result).toEqual({ status: 'cancelled' });
  });

  it.each(ERROR_CASES)(
    'reports $name from the launch',
    async ({ responseCode, isStoreUnreachable }) => {
      const { result } = await runPurchase([], { launchBillingFlow: async () => responseCode });
      expect(result).toEqual({ status: 'error', isStoreUnreachable });
    },
  );

  it.each(ERROR_CASES)(
    'reports $name from the event',
    async ({ responseCode, isStoreUnreachable }) => {
      const { result } = await runPurchase([{ responseCode, purchases: [] }]);
      expect(result).toEqual({ status: 'error', isStoreUnreachable });
    },
  );

  it('reports a store error when the launch rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const launchBillingFlow = jest.fn().mockRejectedValue(new Error('MissingActivity'));
    const { result } = await runPurchase([], { launchBillingFlow });
    expect(result).toEqual(EXPECTED_STORE_ERROR);
  });

  it('settles with the first of two outcomes', async () => {
    const { result } = await runPurchase([
      createPurchasesResponse(),
      { responseCode: USER_CANCELED, purchases: [] },
    ]);
    expect(result).toEqual(EXPECTED_SUCCESS);
  });

  it('receives an outcome emitted before the launch resolves', async () => {
    const { billing, emitter } = createPlayStoreFixture({
      launchBillingFlow: async () => {
        emitter.emitEvent(createPurchasesResponse());
        return OK;
      },
    });
    expect(await billing.buyProduct('unlock_all')).toEqual(EXPECTED_SUCCESS);
  });

  it('keeps waiting after an event for another product', async () => {
    const { result } = await runPurchase([BUNDLE_EVENT, createPurchasesResponse()]);
    expect(result).toEqual(EXPECTED_SUCCESS);
  });

  it('removes its listener after a failed launch', async () => {
    const { emitter, unsubscribe } = await runPurchase([], {
      launchBillingFlow: async () => NETWORK_ERROR,
    });
    unsubscribe();
    expect(emitter.getListenerCount()).toBe(0);
  });
});

describe('an outcome without a purchase', () => {
  it.each([
    ['a PURCHASED purchase', createPurchasesResponse(), EXPECTED_SUCCESS],
    [
      'a PENDING purchase',
      createPurchasesResponse({ purchaseState: PENDING_STATE }),
      { status: 'pending' },
    ],
    ['no purchase', { responseCode: OK, purchases: [] }, EXPECTED_STORE_ERROR],
    ['NETWORK_ERROR', { responseCode: NETWORK_ERROR, purchases: [] }, EXPECTED_UNREACHABLE_ERROR],
  ])('resolves ITEM_ALREADY_OWNED by a query that returns %s', async (_, response, expected) => {
    const { result } = await runPurchase([{ responseCode: ITEM_ALREADY_OWNED, purchases: [] }], {
      queryPurchases: async () => response,
    });
    expect(result).toEqual(expected);
  });

  it('queries purchases when the launch returns ITEM_ALREADY_OWNED', async () => {
    const { result } = await runPurchase([], {
      launchBillingFlow: async () => ITEM_ALREADY_OWNED,
      queryPurchases: async () => createPurchasesResponse(),
    });
    expect(result).toEqual(EXPECTED_SUCCESS);
  });

  it('queries purchases when an OK event is empty', async () => {
    const { result } = await runPurchase([{ responseCode: OK, purchases: [] }], {
      queryPurchases: async () => createPurchasesResponse(),
    });
    expect(result).toEqual(EXPECTED_SUCCESS);
  });
});

describe('a subscriber', () => {
  it('does not receive the purchase that buyProduct returns', async () => {
    const { listener } = await runPurchase([createPurchasesResponse()]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('receives another product purchased during the flow', async () => {
    const { listener } = await runPurchase([BUNDLE_EVENT, createPurchasesResponse()]);
    const purchase = { productId: 'unlock_all_no_ads', transactionId: 'token-2' };
    expect(listener.mock.calls).toEqual([[{ type: 'purchased', purchase }]]);
  });

  it('receives a pending purchase when it completes', async () => {
    const { emitter, listener } = await runPurchase([
      createPurchasesResponse({ purchaseState: PENDING_STATE }),
    ]);
    emitter.emitEvent(createPurchasesResponse());
    expect(listener.mock.calls).toEqual([[{ type: 'purchased', purchase: PURCHASE }]]);
  });
});
