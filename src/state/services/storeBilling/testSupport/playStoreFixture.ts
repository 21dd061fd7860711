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
export const ITEM_ALREADY_OWNED = 7;
export const NETWORK_ERROR = 12;
export const UNSPECIFIED_STATE = 0;
export const PURCHASED_STATE = 1;
export const PENDING_STATE = 2;

export const ERROR_CASES = [
  { name: 'SERVICE_TIMEOUT', responseCode: -3, isStoreUnreachable: true },
  { name: 'FEATURE_NOT_SUPPORTED', responseCode: -2, isStoreUnreachable: false },
  { name: 'SERVICE_DISCONNECTED', responseCode: -1, isStoreUnreachable: true },
  { name: 'SERVICE_UNAVAILABLE', responseCode: 2, isStoreUnreachable: true },
  { name: 'BILLING_UNAVAILABLE', responseCode: 3, isStoreUnreachable: false },
  { name: 'ITEM_UNAVAILABLE', responseCode: 4, isStoreUnreachable: false },
  { name: 'DEVELOPER_ERROR', responseCode: 5, isStoreUnreachable: false },
  { name: 'ERROR', responseCode: 6, isStoreUnreachable: false },
  { name: 'ITEM_NOT_OWNED', responseCode: 8, isStoreUnreachable: false },
  { name: 'NETWORK_ERROR', responseCode: 12, isStoreUnreachable: true },
];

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
