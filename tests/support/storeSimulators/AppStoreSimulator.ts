import { SIMULATED_PRICE, type StoreSimulator } from './StoreSimulator';
import type {
  AppStoreModule,
  AppStorePurchaseResponse,
  AppStoreTransaction,
} from '../../../modules/store-billing';
import { createEventEmitterStub } from '../../../src/state/services/storeBilling/testSupport/eventEmitterStub';

/** StoreKit 2. A pending purchase has no transaction, and its refusal is never reported. */
export class AppStoreSimulator implements StoreSimulator {
  paymentOutcome: StoreSimulator['paymentOutcome'] = 'paid';
  isOmittingPurchases = false;

  private readonly emitter = createEventEmitterStub<AppStoreTransaction>();
  private readonly unfinishedIds = new Set<string>();
  private transactions: AppStoreTransaction[] = [];
  private pendingProductIds: string[] = [];

  readonly nativeModule: AppStoreModule = {
    store: 'appStore',
    getProducts: async (productIds) => ({
      status: 'success',
      products: productIds.map((id) => ({ id, displayPrice: SIMULATED_PRICE })),
    }),
    purchaseProduct: async (productId) => this.runPayment(productId),
    getCurrentEntitlements: async () =>
      this.isOmittingPurchases ? [] : this.transactions.filter(({ isRevoked }) => !isRevoked),
    syncTransactions: async () => ({ status: 'success' }),
    finishTransaction: async (transactionId) => void this.unfinishedIds.delete(transactionId),
    addListener: (eventName, listener) => {
      // Transaction.updates starts with the unfinished transactions.
      this.transactions.filter(({ id }) => this.unfinishedIds.has(id)).forEach(listener);
      return this.emitter.addListener(eventName, listener);
    },
  };

  approvePendingPurchases() {
    for (const productId of this.pendingProductIds.splice(0)) {
      this.emitter.emitEvent(this.addTransaction(productId));
    }
  }

  declinePendingPurchases() {
    this.pendingProductIds = [];
  }

  refundPurchases() {
    this.transactions = this.transactions.map((entry) => ({ ...entry, isRevoked: true }));
    this.transactions.forEach(this.emitter.emitEvent);
  }

  countUnfinishedPurchases() {
    return this.unfinishedIds.size;
  }

  private runPayment(productId: string): AppStorePurchaseResponse {
    switch (this.paymentOutcome) {
      case 'paid':
        return { status: 'success', transaction: this.addTransaction(productId) };
      case 'pending':
        this.pendingProductIds.push(productId);
        return { status: 'pending' };
      case 'declined':
        return { status: 'error', errorCode: 'other' };
      case 'cancelled':
        return { status: 'userCancelled' };
    }
  }

  private addTransaction(productId: string) {
    const id = String(2_000_000_000_000_000 + this.transactions.length);
    const transaction = { id, productId, isVerified: true, isRevoked: false };
    this.transactions.push(transaction);
    this.unfinishedIds.add(id);
    return transaction;
  }
}
