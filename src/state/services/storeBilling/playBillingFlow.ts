import { AppState } from 'react-native';

import { RESPONSE_CODE } from './playResponses';
import type { PlayPurchasesResponse, PlayStoreModule } from '../../../../modules/store-billing';
import type { ProductId } from '../../../utils/entitlements';

/** The maximum wait for `onPurchasesUpdated` after the app returns to the foreground. */
export const OUTCOME_TIMEOUT_MS = 3_000;

/**
 * Opens Play's purchase screen and returns the launch failure or the flow's first outcome.
 * Returns null if the screen closed without an outcome: when the system destroys the screen, Play
 * may emit no event, even after a payment.
 */
export async function runBillingFlow(
  nativeModule: PlayStoreModule,
  productId: ProductId,
): Promise<PlayPurchasesResponse | null> {
  const subscriptions: { remove(): void }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The outcome can arrive before launchBillingFlow resolves, so the listeners are added first.
  const outcome = new Promise<PlayPurchasesResponse | null>((resolve) => {
    subscriptions.push(
      nativeModule.addListener('onPurchasesUpdated', (response) => {
        if (!isForOtherProduct(response, productId)) resolve(response);
      }),
      AppState.addEventListener('change', (appState) => {
        clearTimeout(timer);
        if (appState === 'active') timer = setTimeout(() => resolve(null), OUTCOME_TIMEOUT_MS);
      }),
    );
  });

  try {
    const responseCode = await nativeModule.launchBillingFlow(productId);
    return responseCode === RESPONSE_CODE.OK ? await outcome : { responseCode, purchases: [] };
  } finally {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** A pending purchase of another product can complete while the purchase screen is open. */
function isForOtherProduct({ purchases }: PlayPurchasesResponse, productId: ProductId): boolean {
  return (
    purchases.length > 0 && !purchases.some(({ productIds }) => productIds.includes(productId))
  );
}
