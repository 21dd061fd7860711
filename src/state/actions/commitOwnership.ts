import { showToast } from './toast';
import { findProduct, isRelock, type Purchase } from '../../utils/entitlements';
import { addPurchases, type Ownership } from '../../utils/ownership';
import { replaceEntitlements } from '../database/entitlements';
import { replacePendingPurchases } from '../database/pendingPurchases';
import type { Stores } from '../stores';

/**
 * Stores the change together with any unsaved purchases, and only then finishes their transactions
 * and those of `purchases`. Unlike in commitChange, a failure is not the end of the change: the
 * store has already taken the payment, so new and pending purchases are kept in memory.
 */
export async function commitOwnership(
  stores: Stores,
  purchases: Purchase[],
  changeOwnership: (ownership: Ownership, now: Date) => Ownership,
): Promise<void> {
  const { billing, clock } = stores.services;
  const now = clock.getNow();
  const purchasesByTransactionId = new Map(
    [...stores.entitlements.getState().unsavedPurchases, ...purchases].map((purchase) => [
      purchase.transactionId,
      purchase,
    ]),
  );

  function calculateOwnership(): Ownership {
    const state = stores.entitlements.getState();
    return changeOwnership(addPurchases(state, state.unsavedPurchases, now), now);
  }

  try {
    await stores.database.runTransaction(async (connection) => {
      const ownership = calculateOwnership();
      if (isEmpty(ownership) && isEmpty(stores.entitlements.getState())) return null;
      await replaceEntitlements(connection, ownership.entitlements);
      await replacePendingPurchases(connection, ownership.pendingPurchases);
      return () => publishOwnership(stores, ownership);
    });
  } catch (error) {
    console.error(error);
    publishUnsavedOwnership(stores, calculateOwnership());
    return;
  }
  await Promise.all(
    [...purchasesByTransactionId.values()].map((purchase) => billing.finishPurchase(purchase)),
  );
}

function publishOwnership(stores: Stores, ownership: Ownership): void {
  const previous = stores.entitlements.getState();
  const awaitedPurchases = [...previous.pendingPurchases, ...previous.unsavedPurchases];
  stores.entitlements.setState({ ...ownership, unsavedPurchases: [] });
  if (isRelock(previous.entitlements, ownership.entitlements)) {
    showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.relocked') });
  } else if (
    awaitedPurchases.some(({ productId }) => findProduct(ownership.entitlements, productId))
  ) {
    showToast(stores, { tone: 'success', text: stores.i18n.t('purchases.completed') });
  }
}

function publishUnsavedOwnership(
  stores: Stores,
  { entitlements, pendingPurchases }: Ownership,
): void {
  const previous = stores.entitlements.getState();
  const unsavedPurchases = entitlements.filter(
    ({ productId }) => !findProduct(previous.entitlements, productId),
  );
  stores.entitlements.setState({ pendingPurchases, unsavedPurchases });
  if (unsavedPurchases.length > previous.unsavedPurchases.length) showUnsavedToast(stores);
}

export function showUnsavedToast(stores: Stores): void {
  showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.unsaved') });
}

function isEmpty(listsByName: Record<string, readonly unknown[]>): boolean {
  return Object.values(listsByName).every((list) => list.length === 0);
}
