import { isProductId, STORE_ERROR, UNREACHABLE_ERROR } from './storeClient';
import type {
  PlayProductsResponse,
  PlayPurchasesResponse,
  PlayResponseCode,
} from '../../../../modules/store-billing';
import type { ProductId } from '../../../utils/entitlements';
import type { BillingError, OwnershipResult, ProductsResult, PurchaseResult } from '../billing';

/** The `BillingClient.BillingResponseCode` values that need their own handling. */
export const RESPONSE_CODE = {
  SERVICE_TIMEOUT: -3,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
} as const;

/** `Purchase.PurchaseState` values. */
export const PURCHASE_STATE = { PURCHASED: 1, PENDING: 2 } as const;

const UNREACHABLE_CODES: readonly PlayResponseCode[] = [
  RESPONSE_CODE.SERVICE_TIMEOUT,
  RESPONSE_CODE.SERVICE_DISCONNECTED,
  RESPONSE_CODE.SERVICE_UNAVAILABLE,
  RESPONSE_CODE.NETWORK_ERROR,
];

export function parseProductsResponse(response: PlayProductsResponse): ProductsResult {
  // BILLING_UNAVAILABLE is a device or account problem, such as a missing Play Store.
  if (response.responseCode === RESPONSE_CODE.BILLING_UNAVAILABLE) return STORE_ERROR;
  if (response.responseCode !== RESPONSE_CODE.OK) return UNREACHABLE_ERROR;

  const products = response.products.flatMap(({ productId, formattedPrice }) =>
    isProductId(productId) && formattedPrice ? [{ id: productId, price: formattedPrice }] : [],
  );
  return { status: 'success', products };
}

/** The transaction id is the purchase token, which acknowledgePurchase requires. */
export function parseOwnershipResponse(response: PlayPurchasesResponse): OwnershipResult {
  if (response.responseCode !== RESPONSE_CODE.OK) return parseErrorCode(response.responseCode);

  const purchases = response.purchases
    .filter(({ purchaseState }) => purchaseState === PURCHASE_STATE.PURCHASED)
    .flatMap(({ productIds, purchaseToken }) =>
      productIds
        .filter(isProductId)
        .map((productId) => ({ productId, transactionId: purchaseToken })),
    );
  const pendingProductIds = response.purchases
    .filter(({ purchaseState }) => purchaseState === PURCHASE_STATE.PENDING)
    .flatMap(({ productIds }) => productIds.filter(isProductId));
  return { status: 'success', purchases, pendingProductIds };
}

/** Returns `resultIfAbsent` when an OK `response` has no purchase of `productId`. */
export function parsePurchaseResponse(
  response: PlayPurchasesResponse,
  productId: ProductId,
  resultIfAbsent: PurchaseResult = STORE_ERROR,
): PurchaseResult {
  if (response.responseCode === RESPONSE_CODE.USER_CANCELED) return { status: 'cancelled' };
  if (response.responseCode !== RESPONSE_CODE.OK) return parseErrorCode(response.responseCode);

  const purchase = response.purchases.find(({ productIds }) => productIds.includes(productId));
  if (!purchase) return resultIfAbsent;

  switch (purchase.purchaseState) {
    case PURCHASE_STATE.PURCHASED:
      return { status: 'success', transactionId: purchase.purchaseToken };
    case PURCHASE_STATE.PENDING:
      return { status: 'pending' };
    default:
      return STORE_ERROR;
  }
}

function parseErrorCode(responseCode: PlayResponseCode): BillingError {
  return UNREACHABLE_CODES.includes(responseCode) ? UNREACHABLE_ERROR : STORE_ERROR;
}
