import { grantPurchases } from './entitlements';
import { dismissToast, showToast } from './toast';
import type { ProductId } from '../../utils/entitlements';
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
      await grantPurchases(stores, [{ productId, transactionId: result.transactionId }]);
      return;
    case 'pending':
      stores.entitlements.setState({ isPurchasePending: true });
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
  const result = await stores.services.billing.restorePurchases();
  if (result.status === 'cancelled') return;
  if (result.status === 'error') {
    showBillingError(stores, result, stores.i18n.t('purchases.restoreFailed'));
  } else if (result.purchases.length === 0) {
    showToast(stores, { tone: 'info', text: stores.i18n.t('purchases.nothingToRestore') });
  } else if ((await grantPurchases(stores, result.purchases)) !== 'failed') {
    showToast(stores, { tone: 'success', text: stores.i18n.t('purchases.restored') });
  }
}

function showBillingError(stores: Stores, error: BillingError, refusalText: string): void {
  const text = error.isStoreUnreachable ? stores.i18n.t('purchases.unreachable') : refusalText;
  showToast(stores, { tone: 'error', text });
}
