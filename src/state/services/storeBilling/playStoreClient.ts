import { runBillingFlow } from './playBillingFlow';
import { createPlayConnection } from './playConnection';
import {
  parseOwnershipResponse,
  parseProductsResponse,
  parsePurchaseResponse,
  PURCHASE_STATE,
  RESPONSE_CODE,
} from './playResponses';
import type { StoreClient } from './storeClient';
import type {
  PlayProductsResponse,
  PlayPurchasesResponse,
  PlayStoreModule,
} from '../../../../modules/store-billing';
import { PRODUCT_IDS, type ProductId } from '../../../utils/entitlements';

export function createPlayStoreClient(nativeModule: PlayStoreModule): StoreClient {
  const connection = createPlayConnection(nativeModule);
  let activeFlowProductId: ProductId | null = null;

  async function queryProducts(): Promise<PlayProductsResponse> {
    const responseCode = await connection.ensureConnected();
    if (responseCode !== RESPONSE_CODE.OK) return { responseCode, products: [] };
    return nativeModule.queryProductDetails(PRODUCT_IDS);
  }

  async function queryPurchases(): Promise<PlayPurchasesResponse> {
    const responseCode = await connection.ensureConnected();
    if (responseCode !== RESPONSE_CODE.OK) return { responseCode, purchases: [] };
    return nativeModule.queryPurchases();
  }

  return {
    getProducts: async () => parseProductsResponse(await queryProducts()),

    async buyProduct(productId) {
      activeFlowProductId = productId;
      const flowResponse = await runBillingFlow(nativeModule, productId).finally(() => {
        activeFlowProductId = null;
      });
      if (flowResponse === null) {
        return parsePurchaseResponse(await queryPurchases(), productId, { status: 'cancelled' });
      }
      const response = isPurchaseOmitted(flowResponse) ? await queryPurchases() : flowResponse;
      return parsePurchaseResponse(response, productId);
    },

    // Play has no restore call: the query already covers the signed-in account.
    restorePurchases: async () => parseOwnershipResponse(await queryPurchases()),

    getOwnedPurchases: async () => parseOwnershipResponse(await queryPurchases()),

    async finishPurchase({ transactionId }) {
      const { purchases } = await queryPurchases();
      const purchase = purchases.find(({ purchaseToken }) => purchaseToken === transactionId);
      if (purchase?.isAcknowledged || purchase?.purchaseState === PURCHASE_STATE.PENDING) return;

      // The query can miss an owned purchase, and Play refunds one left unacknowledged for three
      // days, so a missing purchase is acknowledged too.
      const responseCode = await nativeModule.acknowledgePurchase(transactionId);
      if (responseCode !== RESPONSE_CODE.OK) {
        console.warn(`Store billing: acknowledgePurchase returned responseCode ${responseCode}.`);
      }
    },

    // Play has no revocation event: a refunded purchase is only absent from later queries.
    subscribeToPurchases(listener) {
      const subscription = nativeModule.addListener('onPurchasesUpdated', (response) => {
        const result = parseOwnershipResponse(response);
        if (result.status === 'error') return;

        result.purchases
          .filter((purchase) => purchase.productId !== activeFlowProductId)
          .forEach((purchase) => listener({ type: 'purchased', purchase }));
      });
      return () => subscription.remove();
    },
  };
}

/** ITEM_ALREADY_OWNED carries no purchase, and the purchase list of an OK event is nullable. */
function isPurchaseOmitted({ responseCode, purchases }: PlayPurchasesResponse): boolean {
  return (
    responseCode === RESPONSE_CODE.ITEM_ALREADY_OWNED ||
    (responseCode === RESPONSE_CODE.OK && purchases.length === 0)
  );
}
