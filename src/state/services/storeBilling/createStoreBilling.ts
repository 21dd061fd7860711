import { getNetworkStateAsync } from 'expo-network';

import { createAppStoreClient } from './appStoreClient';
import { createPlayStoreClient } from './playStoreClient';
import { STORE_ERROR, UNREACHABLE_ERROR, type StoreClient } from './storeClient';
import type { StoreBillingModule } from '../../../../modules/store-billing';
import type { ProductId } from '../../../utils/entitlements';
import type { Billing, BillingError, ProductsResult, PurchaseResult } from '../billing';

const UNAVAILABLE_BILLING: Billing = {
  getProducts: async () => STORE_ERROR,
  buyProduct: async () => STORE_ERROR,
  restorePurchases: async () => STORE_ERROR,
  getOwnedPurchases: async () => STORE_ERROR,
  finishPurchase: async () => {},
  subscribeToPurchases: () => () => {},
};

export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  if (nativeModule === null) return UNAVAILABLE_BILLING;

  const client =
    nativeModule.store === 'appStore'
      ? createAppStoreClient(nativeModule)
      : createPlayStoreClient(nativeModule);
  let isPurchaseInProgress = false;

  return {
    getProducts: () => fetchProducts(client),

    async buyProduct(productId) {
      // Play's failure events carry no product id, so concurrent purchases would be ambiguous.
      if (isPurchaseInProgress) return STORE_ERROR;
      isPurchaseInProgress = true;
      const result = await buyAvailableProduct(client, productId).catch(reportRejection);
      isPurchaseInProgress = false;
      return result;
    },

    restorePurchases: () => runIfReachable(client, client.restorePurchases).catch(reportRejection),

    getOwnedPurchases: () =>
      runIfReachable(client, client.getOwnedPurchases).catch(reportRejection),

    async finishPurchase(purchase) {
      // No retry: the app finishes every owned purchase again at launch and on foreground.
      await client.finishPurchase(purchase).catch(reportRejection);
    },

    subscribeToPurchases: client.subscribeToPurchases,
  };
}

/** Also the reachability check: succeeds only with internet access and at least one product. */
async function fetchProducts(client: StoreClient): Promise<ProductsResult> {
  try {
    const { isInternetReachable } = await getNetworkStateAsync();
    if (!isInternetReachable) return UNREACHABLE_ERROR;

    const result = await client.getProducts();
    const isEmpty = result.status === 'success' && result.products.length === 0;
    return isEmpty ? UNREACHABLE_ERROR : result;
  } catch (error) {
    console.warn('Store billing: the reachability check rejected.', error);
    return UNREACHABLE_ERROR;
  }
}

/** Offline, both stores answer ownership queries from a cache that may be empty. */
async function runIfReachable<Result>(
  client: StoreClient,
  sendRequest: () => Promise<Result>,
): Promise<Result | BillingError> {
  const productsResult = await fetchProducts(client);
  return productsResult.status === 'error' ? productsResult : sendRequest();
}

async function buyAvailableProduct(
  client: StoreClient,
  productId: ProductId,
): Promise<PurchaseResult> {
  const productsResult = await fetchProducts(client);
  if (productsResult.status === 'error') return productsResult;

  const isAvailable = productsResult.products.some((product) => product.id === productId);
  return isAvailable ? client.buyProduct(productId) : STORE_ERROR;
}

function reportRejection(error: unknown): BillingError {
  console.warn('Store billing: a native call rejected.', error);
  return STORE_ERROR;
}
