import { commitOwnership, showUnsavedToast } from './commitOwnership';
import { grantPurchase, saveUnsavedPurchases } from './entitlements';
import { dismissToast, showToast } from './toast';
import type { ProductId } from '../../utils/entitlements';
import { addPendingPurchase, applyRestoreReply } from '../../utils/ownership';
import type { BillingError, ProductsResult } from '../services/billing';
import type { Stores } from '../stores';

export function loadProducts(stores: Stores): Promise<ProductsResult> {
  return stores.services.billing.getProducts();
}

export async function buyProduct(stores: Stores, productId: ProductId): Promise<void> {
  // The error of an earlier attempt must not outlast this one.
  dismissToast(stores);
  const result = await stores.services.billing.buyProduct(productId);
  switch (result.status) {
    case 'success':
      await grantPurchase(stores, { productId, transactionId: result.transactionId });
      return;
    case 'pending':
      await commitOwnership(stores, [], (ownership, now) =>
        addPendingPurchase(ownership, productId, now),
      );
      return;
    case 'error':
      showBillingError(stores, result, stores.i18n.t('purchases.buyFailed'));
      return;
    case 'cancelled':
      return;
  }
}

/** Only adds entitlements. */
export async function restorePurchases(stores: Stores): Promise<void> {
  const ownershipAtRequest = stores.entitlements.getState();
  const result = await stores.services.billing.restorePurchases();
  if (result.status === 'cancelled') return;
  if (result.status === 'error') {
    showBillingError(stores, result, stores.i18n.t('purchases.restoreFailed'));
    return;
  }
  await commitOwnership(stores, result.purchases, (ownership, now) =>
    applyRestoreReply(ownership, ownershipAtRequest, result, now),
  );
  showRestoreToast(stores, result.purchases.length > 0);
}

/** Unlike the automatic retry, this reports another failure. */
export async function retryUnsavedPurchases(stores: Stores): Promise<void> {
  await saveUnsavedPurchases(stores);
  if (stores.entitlements.getState().unsavedPurchases.length > 0) showUnsavedToast(stores);
}

function showRestoreToast(stores: Stores, hasPurchases: boolean): void {
  const { pendingPurchases, unsavedPurchases } = stores.entitlements.getState();
  if (unsavedPurchases.length > 0) {
    showUnsavedToast(stores);
  } else if (pendingPurchases.length > 0) {
    const key = hasPurchases ? 'purchases.restoredWithPending' : 'purchases.stillPending';
    showToast(stores, { tone: 'info', text: stores.i18n.t(key) });
  } else if (hasPurchases) {
    showToast(stores, { tone: 'success', text: stores.i18n.t('purchases.restored') });
  } else {
    showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.nothingToRestore') });
  }
}

function showBillingError(stores: Stores, error: BillingError, refusalText: string): void {
  const text = error.isStoreUnreachable ? stores.i18n.t('purchases.unreachable') : refusalText;
  showToast(stores, { tone: 'error', text });
}
