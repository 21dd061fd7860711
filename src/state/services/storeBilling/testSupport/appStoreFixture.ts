import { createEventEmitterStub, type EventEmitterStub } from './eventEmitterStub';
import type { AppStoreModule, AppStoreTransaction } from '../../../../../modules/store-billing';
import type { Purchase } from '../../../../utils/entitlements';
import type { Billing } from '../../billing';
import { createStoreBilling } from '../createStoreBilling';

export const PURCHASE: Purchase = {
  productId: 'unlock_all',
  transactionId: '18446744073709551615',
};

export function createTransaction(
  overrides: Partial<AppStoreTransaction> = {},
): AppStoreTransaction {
  const { productId, transactionId } = PURCHASE;
  return { id: transactionId, productId, isVerified: true, isRevoked: false, ...overrides };
}

/** The real adapter over a stub native module. By default, nothing is owned. */
export function createAppStoreFixture(overrides: Partial<AppStoreModule> = {}): {
  billing: Billing;
  emitter: EventEmitterStub<AppStoreTransaction>;
} {
  const emitter = createEventEmitterStub<AppStoreTransaction>();
  const billing = createStoreBilling({
    store: 'appStore',
    getProducts: async (productIds) => ({
      status: 'success',
      products: productIds.map((id) => ({ id, displayPrice: '¥800' })),
    }),
    purchaseProduct: async (productId) => ({
      status: 'success',
      transaction: createTransaction({ productId }),
    }),
    getCurrentEntitlements: async () => [],
    syncTransactions: async () => ({ status: 'success' }),
    finishTransaction: async () => {},
    addListener: emitter.addListener,
    ...overrides,
  });
  return { billing, emitter };
}
