import { PRODUCT_IDS, type ProductId } from '../../../utils/entitlements';
import type { Billing, BillingError } from '../billing';

/**
 * One store's responses, converted to Billing results. Unlike a Billing, it may reject and may
 * answer from the store's offline cache; createStoreBilling guards against both.
 */
export type StoreClient = Billing;

export const UNREACHABLE_ERROR: BillingError = { status: 'error', isStoreUnreachable: true };

/** Any failure that a network connection would not fix. */
export const STORE_ERROR: BillingError = { status: 'error', isStoreUnreachable: false };

export function isProductId(id: string): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}
