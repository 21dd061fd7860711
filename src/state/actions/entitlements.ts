import { commitOwnership } from './commitOwnership';
import type { Purchase } from '../../utils/entitlements';
import { addPurchases, applyOwnershipReply, removePurchase } from '../../utils/ownership';
import type { PurchaseEvent } from '../services/billing';
import type { Stores } from '../stores';

const SAVE_RETRY_DELAY_MS = 15_000;

export function grantPurchase(stores: Stores, purchase: Purchase): Promise<void> {
  return commitOwnership(stores, [purchase], (ownership, now) =>
    addPurchases(ownership, [purchase], now),
  );
}

export function saveUnsavedPurchases(stores: Stores): Promise<void> {
  return commitOwnership(stores, [], (ownership) => ownership);
}

/** Compares the stored ownership with the store account. An error reply changes nothing. */
export async function verifyOwnership(stores: Stores): Promise<void> {
  const ownershipAtRequest = stores.entitlements.getState();
  const result = await stores.services.billing.getOwnedPurchases();
  if (result.status !== 'success') return;
  await commitOwnership(stores, result.purchases, (ownership, now) =>
    applyOwnershipReply(ownership, ownershipAtRequest, result, now),
  );
}

/** Applies the store's events, and retries the write of unsaved purchases. Returns the cleanup. */
export function watchPurchases(stores: Stores): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromState = stores.entitlements.subscribe(({ unsavedPurchases }) => {
    clearTimeout(retryTimer);
    if (unsavedPurchases.length === 0) return;
    retryTimer = setTimeout(() => void saveUnsavedPurchases(stores), SAVE_RETRY_DELAY_MS);
  });
  const unsubscribeFromBilling = stores.services.billing.subscribeToPurchases(
    (event) => void applyPurchaseEvent(stores, event),
  );
  return () => {
    unsubscribeFromBilling();
    unsubscribeFromState();
    clearTimeout(retryTimer);
  };
}

function applyPurchaseEvent(stores: Stores, { type, purchase }: PurchaseEvent): Promise<void> {
  return type === 'purchased'
    ? grantPurchase(stores, purchase)
    : commitOwnership(stores, [purchase], (ownership) => removePurchase(ownership, purchase));
}
