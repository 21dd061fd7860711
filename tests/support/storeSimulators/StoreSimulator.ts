import type { StoreBillingModule } from '../../../modules/store-billing';

export const SIMULATED_PRICE = '¥800';

/** A store account behind the native module's interface, written from the store's documentation. */
export interface StoreSimulator {
  readonly nativeModule: StoreBillingModule;
  /** How the payment sheet ends. */
  paymentOutcome: 'paid' | 'pending' | 'declined' | 'cancelled';
  /** While true, an ownership query succeeds with an empty list. */
  isOmittingPurchases: boolean;
  approvePendingPurchases(): void;
  declinePendingPurchases(): void;
  refundPurchases(): void;
  /** Counts the paid purchases that the app has not finished or acknowledged. */
  countUnfinishedPurchases(): number;
}
