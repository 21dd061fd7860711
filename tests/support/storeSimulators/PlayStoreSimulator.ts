import { SIMULATED_PRICE, type StoreSimulator } from './StoreSimulator';
import type {
  PlayPurchase,
  PlayPurchasesResponse,
  PlayStoreModule,
} from '../../../modules/store-billing';
import { createEventEmitterStub } from '../../../src/state/services/storeBilling/testSupport/eventEmitterStub';
import {
  BILLING_UNAVAILABLE,
  ITEM_ALREADY_OWNED,
  ITEM_NOT_OWNED,
  OK,
  PENDING_STATE,
  PURCHASED_STATE,
  USER_CANCELED,
} from '../../../src/state/services/storeBilling/testSupport/playStoreFixture';

/** Play Billing. A query lists pending purchases. A refund or a lapsed payment sends no event. */
export class PlayStoreSimulator implements StoreSimulator {
  paymentOutcome: StoreSimulator['paymentOutcome'] = 'paid';
  isOmittingPurchases = false;

  private readonly emitter = createEventEmitterStub<PlayPurchasesResponse>();
  private purchases: PlayPurchase[] = [];
  private tokenCount = 0;

  readonly nativeModule: PlayStoreModule = {
    store: 'playStore',
    startConnection: async () => OK,
    queryProductDetails: async (productIds) => ({
      responseCode: OK,
      products: productIds.map((productId) => ({ productId, formattedPrice: SIMULATED_PRICE })),
    }),
    launchBillingFlow: async (productId) => {
      setTimeout(() => this.emitter.emitEvent(this.runPayment(productId)));
      return OK;
    },
    queryPurchases: async () => ({
      responseCode: OK,
      purchases: this.isOmittingPurchases ? [] : this.purchases,
    }),
    acknowledgePurchase: async (purchaseToken) => {
      const purchase = this.listPurchases(PURCHASED_STATE).find(
        (entry) => entry.purchaseToken === purchaseToken,
      );
      if (!purchase) return ITEM_NOT_OWNED;
      purchase.isAcknowledged = true;
      return OK;
    },
    addListener: this.emitter.addListener,
  };

  approvePendingPurchases() {
    const purchases = this.listPurchases(PENDING_STATE);
    for (const purchase of purchases) purchase.purchaseState = PURCHASED_STATE;
    this.emitter.emitEvent({ responseCode: OK, purchases });
  }

  declinePendingPurchases() {
    this.purchases = this.listPurchases(PURCHASED_STATE);
  }

  refundPurchases() {
    this.purchases = this.listPurchases(PENDING_STATE);
  }

  countUnfinishedPurchases() {
    return this.listPurchases(PURCHASED_STATE).filter((entry) => !entry.isAcknowledged).length;
  }

  private listPurchases(purchaseState: number) {
    return this.purchases.filter((purchase) => purchase.purchaseState === purchaseState);
  }

  private runPayment(productId: string): PlayPurchasesResponse {
    if (this.purchases.some(({ productIds }) => productIds.includes(productId))) {
      return { responseCode: ITEM_ALREADY_OWNED, purchases: [] };
    }
    if (this.paymentOutcome === 'cancelled') return { responseCode: USER_CANCELED, purchases: [] };
    if (this.paymentOutcome === 'declined') {
      return { responseCode: BILLING_UNAVAILABLE, purchases: [] };
    }
    this.tokenCount += 1;
    const purchase = {
      productIds: [productId],
      purchaseToken: `token-${this.tokenCount}`,
      purchaseState: this.paymentOutcome === 'paid' ? PURCHASED_STATE : PENDING_STATE,
      isAcknowledged: false,
    };
    this.purchases.push(purchase);
    return { responseCode: OK, purchases: [purchase] };
  }
}
