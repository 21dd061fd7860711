import { RESPONSE_CODE } from './playResponses';
import type { PlayPurchasesResponse, PlayStoreModule } from '../../../../modules/store-billing';
import type { ProductId } from '../../../utils/entitlements';

/** Opens Play's purchase screen and returns the launch failure or the flow's first outcome. */
export async function runBillingFlow(
  nativeModule: PlayStoreModule,
  productId: ProductId,
): Promise<PlayPurchasesResponse> {
  let subscription: { remove(): void } | undefined;
  // The outcome can arrive before launchBillingFlow resolves, so the listener is added first.
  const outcome = new Promise<PlayPurchasesResponse>((resolve) => {
    subscription = nativeModule.addListener('onPurchasesUpdated', (response) => {
      if (!isForOtherProduct(response, productId)) resolve(response);
    });
  });

  try {
    const responseCode = await nativeModule.launchBillingFlow(productId);
    return responseCode === RESPONSE_CODE.OK ? await outcome : { responseCode, purchases: [] };
  } finally {
    subscription?.remove();
  }
}

/** A pending purchase of another product can complete while the purchase screen is open. */
function isForOtherProduct({ purchases }: PlayPurchasesResponse, productId: ProductId): boolean {
  return (
    purchases.length > 0 && !purchases.some(({ productIds }) => productIds.includes(productId))
  );
}
