import { isProductId, STORE_ERROR, UNREACHABLE_ERROR, type StoreClient } from './storeClient';
import type {
  AppStoreError,
  AppStoreModule,
  AppStorePurchaseResponse,
  AppStoreTransaction,
} from '../../../../modules/store-billing';
import { PRODUCT_IDS, type Purchase } from '../../../utils/entitlements';
import type { BillingError, PurchaseResult } from '../billing';

export function createAppStoreClient(nativeModule: AppStoreModule): StoreClient {
  return {
    async getProducts() {
      const response = await nativeModule.getProducts(PRODUCT_IDS);
      if (response.status === 'error') return UNREACHABLE_ERROR;

      const products = response.products.flatMap(({ id, displayPrice }) =>
        isProductId(id) ? [{ id, price: displayPrice }] : [],
      );
      return { status: 'success', products };
    },

    async buyProduct(productId) {
      return parsePurchaseResponse(await nativeModule.purchaseProduct(productId));
    },

    async restorePurchases() {
      const syncResponse = await nativeModule.syncTransactions();
      if (syncResponse.status === 'error') return parseError(syncResponse);

      const { purchases, isComplete } = await queryEntitlements(nativeModule);
      // Restore only adds, so an incomplete list is safe unless it reads as "nothing owned".
      return isComplete || purchases.length > 0 ? { status: 'success', purchases } : STORE_ERROR;
    },

    async getOwnedPurchases() {
      const { purchases, isComplete } = await queryEntitlements(nativeModule);
      // A success that omits a product counts toward removing its entitlement.
      return isComplete ? { status: 'success', purchases } : STORE_ERROR;
    },

    async finishPurchase({ transactionId }) {
      await nativeModule.finishTransaction(transactionId);
    },

    subscribeToPurchases(listener) {
      const subscription = nativeModule.addListener('onTransactionUpdated', (transaction) => {
        const purchase = getVerifiedPurchase(transaction);
        if (purchase) listener({ type: transaction.isRevoked ? 'revoked' : 'purchased', purchase });
      });
      return () => subscription.remove();
    },
  };
}

/** `isComplete` is false when `purchases` omits a product because its verification failed. */
async function queryEntitlements(
  nativeModule: AppStoreModule,
): Promise<{ purchases: Purchase[]; isComplete: boolean }> {
  const transactions = await nativeModule.getCurrentEntitlements();
  const purchases = transactions
    .filter((transaction) => !transaction.isRevoked)
    .map(getVerifiedPurchase)
    .filter((purchase) => purchase !== null);
  const isComplete = transactions
    .filter(({ isVerified, productId }) => !isVerified && isProductId(productId))
    .every(({ productId }) => purchases.some((purchase) => purchase.productId === productId));
  return { purchases, isComplete };
}

function getVerifiedPurchase({ id, productId, isVerified }: AppStoreTransaction): Purchase | null {
  return isVerified && isProductId(productId) ? { productId, transactionId: id } : null;
}

function parsePurchaseResponse(response: AppStorePurchaseResponse): PurchaseResult {
  switch (response.status) {
    case 'success': {
      const { id, isVerified, isRevoked } = response.transaction;
      return isVerified && !isRevoked ? { status: 'success', transactionId: id } : STORE_ERROR;
    }
    case 'pending':
      return { status: 'pending' };
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'error':
      return parseError(response);
  }
}

function parseError({ errorCode }: AppStoreError): BillingError | { status: 'cancelled' } {
  switch (errorCode) {
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'networkError':
    case 'urlError':
      return UNREACHABLE_ERROR;
    case 'other':
      return STORE_ERROR;
  }
}
