import { commitChange, type CommitResult } from './commitChange';
import { showToast } from './toast';
import {
  addPurchases,
  applyOwnershipReply,
  isRelock,
  type Entitlement,
  type Purchase,
} from '../../utils/entitlements';
import { replaceEntitlements } from '../database/entitlements';
import type { PurchaseEvent } from '../services/billing';
import type { Stores } from '../stores';

/** If the write fails, the store delivers the purchases again. */
export function grantPurchases(stores: Stores, purchases: Purchase[]): Promise<CommitResult> {
  return updateEntitlements(stores, purchases, (entitlements, now) =>
    addPurchases(entitlements, purchases, now),
  );
}

/** Compares the stored entitlements with the store account. An error reply changes nothing. */
export async function verifyOwnership(stores: Stores): Promise<void> {
  const entitlementsAtRequest = stores.entitlements.getState().entitlements;
  const result = await stores.services.billing.getOwnedPurchases();
  if (result.status !== 'success') return;
  await updateEntitlements(stores, result.purchases, (entitlements, now) =>
    applyOwnershipReply(entitlements, entitlementsAtRequest, result.purchases, now),
  );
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
  await updateEntitlements(stores, [purchase], (entitlements) =>
    entitlements.filter(({ transactionId }) => transactionId !== purchase.transactionId),
  );
}

/** Stores the change, and only then finishes the store's transactions for `purchases`. */
async function updateEntitlements(
  stores: Stores,
  purchases: Purchase[],
  changeEntitlements: (entitlements: Entitlement[], now: Date) => Entitlement[],
): Promise<CommitResult> {
  const { billing, clock } = stores.services;
  const now = clock.getNow();
  const commitResult = await commitChange(stores, async (connection) => {
    const previous = stores.entitlements.getState();
    const entitlements = changeEntitlements(previous.entitlements, now);
    if (entitlements.length === 0 && previous.entitlements.length === 0) return null;

    const hasNewProduct = entitlements.length > previous.entitlements.length;
    const isRelocked = isRelock(previous.entitlements, entitlements);
    await replaceEntitlements(connection, entitlements);
    return () => {
      stores.entitlements.setState({ entitlements });
      if (isRelocked) publishRelock(stores);
      if (hasNewProduct && previous.isPurchasePending) publishPendingCompletion(stores);
    };
  });
  if (commitResult !== 'failed')
    await Promise.all(purchases.map((purchase) => billing.finishPurchase(purchase)));
  return commitResult;
}

function publishRelock(stores: Stores): void {
  showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.relocked') });
}

function publishPendingCompletion(stores: Stores): void {
  stores.entitlements.setState({ isPurchasePending: false });
  showToast(stores, { tone: 'success', text: stores.i18n.t('purchases.completed') });
}
