import { commitChange } from './commitChange';
import { showToast } from './toast';
import {
  createEntitlement,
  isRelock,
  type Entitlement,
  type Purchase,
} from '../../utils/entitlements';
import { replaceEntitlements } from '../database/entitlements';
import { replaceMockExam } from '../database/mockExam';
import { replaceStudySet } from '../database/studySet';
import type { PurchaseEvent } from '../services/billing';
import type { Stores } from '../stores';

/** Resolves to false if the write failed. The store then delivers the purchases again. */
export function grantPurchases(stores: Stores, purchases: Purchase[]): Promise<boolean> {
  return updateEntitlements(stores, purchases, () => false);
}

/** Compares the stored entitlements with the store account. An error reply changes nothing. */
export async function verifyOwnership(stores: Stores): Promise<void> {
  const entitlementsAtRequest = stores.entitlements.getState().entitlements;
  const result = await stores.services.billing.getOwnedProductIds();
  if (result.status !== 'success') return;

  // The reply cannot undo a revocation or a purchase that was stored after the request.
  const { entitlements } = stores.entitlements.getState();
  const revokedSinceRequest = entitlementsAtRequest.filter(
    (entry) => !hasProduct(entitlements, entry),
  );
  const purchases = result.purchases.filter(
    (purchase) => !hasProduct(revokedSinceRequest, purchase),
  );
  await updateEntitlements(stores, purchases, (entry) => entitlementsAtRequest.includes(entry));
}

export async function applyPurchaseEvent(
  stores: Stores,
  { type, purchase }: PurchaseEvent,
): Promise<void> {
  if (type === 'purchased') {
    await grantPurchases(stores, [purchase]);
    return;
  }
  // Matched by transaction: a refund can be delivered after the product was bought again.
  const isSaved = await updateEntitlements(
    stores,
    [],
    (entry) => entry.transactionId === purchase.transactionId,
  );
  if (isSaved) await stores.services.billing.finishPurchase(purchase);
}

/** Stores `purchases`, and removes each other entitlement for which `isRevoked` is true. */
async function updateEntitlements(
  stores: Stores,
  purchases: Purchase[],
  isRevoked: (entitlement: Entitlement) => boolean,
): Promise<boolean> {
  const { billing, clock } = stores.services;
  const now = clock.getNow();
  const isSaved = await commitChange(stores, async (connection) => {
    const previous = stores.entitlements.getState();
    const entitlements = [
      ...previous.entitlements.filter(
        (entry) => !hasProduct(purchases, entry) && !isRevoked(entry),
      ),
      ...purchases.map((purchase) => createEntitlement(purchase, now)),
    ];
    const hasNewProduct = purchases.some(
      (purchase) => !hasProduct(previous.entitlements, purchase),
    );
    const isRelocked = isRelock(previous.entitlements, entitlements);
    if (entitlements.length === 0 && !isRelocked) return null;

    await replaceEntitlements(connection, entitlements);
    if (isRelocked) {
      await replaceStudySet(connection, null);
      await replaceMockExam(connection, null);
    }
    return () => {
      stores.entitlements.setState({ entitlements });
      if (isRelocked) publishRelock(stores);
      if (hasNewProduct && previous.isPurchasePending) publishPendingCompletion(stores);
    };
  });
  if (isSaved) await Promise.all(purchases.map((purchase) => billing.finishPurchase(purchase)));
  return isSaved;
}

function hasProduct(purchases: readonly Purchase[], { productId }: Purchase): boolean {
  return purchases.some((purchase) => purchase.productId === productId);
}

function publishRelock(stores: Stores): void {
  stores.studySet.setState({ studySet: null });
  stores.exam.setState({ exam: null, elapsedMs: 0 });
  showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.relocked') });
}

function publishPendingCompletion(stores: Stores): void {
  stores.entitlements.setState({ isPurchasePending: false });
  showToast(stores, { tone: 'success', text: stores.i18n.t('purchases.completed') });
}
