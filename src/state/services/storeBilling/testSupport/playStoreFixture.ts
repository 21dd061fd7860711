import { createEventEmitterStub, type EventEmitterStub } from './eventEmitterStub';
import type {
  PlayPurchase,
  PlayPurchasesResponse,
  PlayStoreModule,
} from '../../../../../modules/store-billing';
import type { Purchase } from '../../../../utils/entitlements';
import type { Billing } from '../../billing';
import { createStoreBilling } from '../createStoreBilling';

// Play's documented values, repeated here so that a wrong constant in the adapter fails a test.
export const OK = 0;
export const USER_CANCELED = 1;
export const BILLING_UNAVAILABLE = 3;
export const ITEM_UNAVAILABLE = 4;
export const ITEM_ALREADY_OWNED = 7;
export const ITEM_NOT_OWNED = 8;
export const NETWORK_ERROR = 12;
export const UNSPECIFIED_STATE = 0;
export const PURCHASED_STATE = 1;
export const PENDING_STATE = 2;

export const PURCHASE: Purchase = { productId: 'unlock_all', transactionId: 'token-1' };

/** An OK response that holds one purchase. */
export function createPurchasesResponse(
  overrides: Partial<PlayPurchase> = {},
): PlayPurchasesResponse {
  const purchase: PlayPurchase = {
    productIds: [PURCHASE.productId],
    purchaseToken: PURCHASE.transactionId,
    purchaseState: PURCHASED_STATE,
    isAcknowledged: false,
    ...overrides,
  };
  return { responseCode: OK, purchases: [purchase] };
}

/** The real adapter over a stub native module. By default, nothing is owned. */
export function createPlayStoreFixture(overrides: Partial<PlayStoreModule> = {}): {
  billing: Billing;
  emitter: EventEmitterStub<PlayPurchasesResponse>;
} {
  const emitter = createEventEmitterStub<PlayPurchasesResponse>();
  const billing = createStoreBilling({
    store: 'playStore',
    startConnection: async () => OK,
    queryProductDetails: async (productIds) => ({
      responseCode: OK,
      products: productIds.map((productId) => ({ productId, formattedPrice: '¥800' })),
    }),
    launchBillingFlow: async () => OK,
    queryPurchases: async () => ({ responseCode: OK, purchases: [] }),
    acknowledgePurchase: async () => OK,
    addListener: emitter.addListener,
    ...overrides,
  });
  return { billing, emitter };
}
