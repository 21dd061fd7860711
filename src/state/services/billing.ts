import type { ProductId, Purchase } from '../../utils/entitlements';
import type { OwnershipReply } from '../../utils/ownership';

/** `price` is the store's localized price string. */
export type Product = { id: ProductId; price: string };

export type BillingError = { status: 'error'; isStoreUnreachable: boolean };

export type ProductsResult = { status: 'success'; products: Product[] } | BillingError;

export type PurchaseResult =
  | { status: 'success'; transactionId: string }
  | { status: 'cancelled' }
  | { status: 'pending' }
  | BillingError;

export type OwnershipResult = ({ status: 'success' } & OwnershipReply) | BillingError;

export type RestoreResult = OwnershipResult | { status: 'cancelled' };

export type PurchaseEvent = { type: 'purchased' | 'revoked'; purchase: Purchase };

/** The app store's billing. No method rejects: a failure is an `error` result. */
export interface Billing {
  getProducts(): Promise<ProductsResult>;
  buyProduct(productId: ProductId): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so it is called only from a tap. */
  restorePurchases(): Promise<RestoreResult>;
  /** Succeeds only when the store was reachable. Even then, it can omit an owned product. */
  getOwnedPurchases(): Promise<OwnershipResult>;
  /** Finishes or acknowledges the transaction. Called after the change is stored; idempotent. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports changes made outside buyProduct. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (event: PurchaseEvent) => void): () => void;
}
