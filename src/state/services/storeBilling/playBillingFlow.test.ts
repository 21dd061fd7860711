import { AppState, type AppStateStatus } from 'react-native';

import { OUTCOME_TIMEOUT_MS } from './playBillingFlow';
import { createEventEmitterStub } from './testSupport/eventEmitterStub';
import { EXPECTED_STORE_ERROR, EXPECTED_UNREACHABLE_ERROR } from './testSupport/expectedErrors';
import {
  createPlayStoreFixture,
  createPurchasesResponse,
  ITEM_ALREADY_OWNED,
  ITEM_UNAVAILABLE,
  NETWORK_ERROR,
  OK,
  PENDING_STATE,
  PURCHASE,
  UNSPECIFIED_STATE,
  USER_CANCELED,
} from './testSupport/playStoreFixture';
import type { PlayPurchasesResponse, PlayStoreModule } from '../../../../modules/store-billing';
import { allowConsoleOutput } from '../../../../tests/support/consoleGuard';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));

const EXPECTED_SUCCESS = { status: 'success', transactionId: PURCHASE.transactionId };
const BUNDLE_RESPONSE = createPurchasesResponse({
  productIds: ['unlock_all_no_ads'],
  purchaseToken: 'token-2',
});

/** Starts buying unlock_all and returns after launchBillingFlow has settled. */
async function startPurchase(overrides: Partial<PlayStoreModule> = {}) {
  const appStateEmitter = createEventEmitterStub<AppStateStatus>();
  jest.mocked(AppState.addEventListener).mockImplementationOnce(appStateEmitter.addListener);
  const { billing, emitter } = createPlayStoreFixture(overrides);
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToPurchases(listener);
  const resultPromise = billing.buyProduct('unlock_all');
  await jest.advanceTimersByTimeAsync(0);
  return { resultPromise, emitter, appStateEmitter, listener, unsubscribe };
}

async function runPurchase(
  events: PlayPurchasesResponse[],
  overrides: Partial<PlayStoreModule> = {},
) {
  const flow = await startPurchase(overrides);
  events.forEach(flow.emitter.emitEvent);
  return { ...flow, result: await flow.resultPromise };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

describe('buyProduct', () => {
  it('launches the flow for the requested product', async () => {
    const launchBillingFlow = jest.fn().mockResolvedValue(USER_CANCELED);
    await createPlayStoreFixture({ launchBillingFlow }).billing.buyProduct('unlock_all_no_ads');
    expect(launchBillingFlow).toHaveBeenCalledWith('unlock_all_no_ads');
  });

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

  it('reports an error code from the launch', async () => {
    const { result } = await runPurchase([], { launchBillingFlow: async () => NETWORK_ERROR });
    expect(result).toEqual(EXPECTED_UNREACHABLE_ERROR);
  });

  it('reports an error code from the event', async () => {
    const { result } = await runPurchase([{ responseCode: ITEM_UNAVAILABLE, purchases: [] }]);
    expect(result).toEqual(EXPECTED_STORE_ERROR);
  });

  it('reports a store error when the launch rejects', async () => {
    allowConsoleOutput(/MissingActivity/);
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
    const { result } = await runPurchase([BUNDLE_RESPONSE, createPurchasesResponse()]);
    expect(result).toEqual(EXPECTED_SUCCESS);
  });

  it('removes its listeners after a failed launch', async () => {
    const { emitter, appStateEmitter, unsubscribe } = await runPurchase([], {
      launchBillingFlow: async () => NETWORK_ERROR,
    });
    unsubscribe();
    expect(emitter.getListenerCount()).toBe(0);
    expect(appStateEmitter.getListenerCount()).toBe(0);
  });
});

describe('a purchase screen that closes without an event', () => {
  it.each([
    ['no purchase', { responseCode: OK, purchases: [] }, { status: 'cancelled' }],
    ['a PURCHASED purchase', createPurchasesResponse(), EXPECTED_SUCCESS],
  ])('settles buyProduct by a query that returns %s', async (_, response, expected) => {
    const { resultPromise, appStateEmitter } = await startPurchase({
      queryPurchases: async () => response,
    });
    appStateEmitter.emitEvent('active');
    await jest.advanceTimersByTimeAsync(OUTCOME_TIMEOUT_MS);
    expect(await resultPromise).toEqual(expected);
  });
});

describe('the outcome timeout', () => {
  it('allows an event that follows the return to the foreground', async () => {
    const { resultPromise, emitter, appStateEmitter } = await startPurchase();
    appStateEmitter.emitEvent('active');
    await jest.advanceTimersByTimeAsync(OUTCOME_TIMEOUT_MS - 1);
    emitter.emitEvent(createPurchasesResponse());
    expect(await resultPromise).toEqual(EXPECTED_SUCCESS);
  });

  it('does not expire while the app is in the background', async () => {
    const { resultPromise, emitter, appStateEmitter } = await startPurchase();
    appStateEmitter.emitEvent('active');
    appStateEmitter.emitEvent('background');
    await jest.advanceTimersByTimeAsync(OUTCOME_TIMEOUT_MS);
    emitter.emitEvent(createPurchasesResponse());
    expect(await resultPromise).toEqual(EXPECTED_SUCCESS);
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
    ['only another product', BUNDLE_RESPONSE, EXPECTED_STORE_ERROR],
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
    const { listener } = await runPurchase([BUNDLE_RESPONSE, createPurchasesResponse()]);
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
