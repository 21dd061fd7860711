export const PRODUCT_IDS = ['unlock_all', 'unlock_all_no_ads'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export type Purchase = { productId: ProductId; transactionId: string };

export type EntitlementFlags = { unlockAll: boolean; noAds: boolean };

export type Entitlement = Purchase & EntitlementFlags & { verifiedAt: string };

export function createEntitlement({ productId, transactionId }: Purchase, now: Date): Entitlement {
  return {
    productId,
    transactionId,
    unlockAll: true,
    noAds: productId === 'unlock_all_no_ads',
    verifiedAt: now.toISOString(),
  };
}

export function combineFlags(entitlements: readonly Entitlement[]): EntitlementFlags {
  return {
    unlockAll: entitlements.some((entitlement) => entitlement.unlockAll),
    noAds: entitlements.some((entitlement) => entitlement.noAds),
  };
}

/** True when a change of entitlements locks the paid chapters again. */
export function isRelock(previous: readonly Entitlement[], next: readonly Entitlement[]): boolean {
  return combineFlags(previous).unlockAll && !combineFlags(next).unlockAll;
}

export function addPurchases(
  entitlements: readonly Entitlement[],
  purchases: readonly Purchase[],
  now: Date,
): Entitlement[] {
  return PRODUCT_IDS.flatMap((productId) => {
    const purchase = findProduct(purchases, productId);
    return purchase
      ? createEntitlement(purchase, now)
      : (findProduct(entitlements, productId) ?? []);
  });
}

/** Matches the store's list of `purchases`, except for a product that changed after the request. */
export function applyOwnershipReply(
  entitlements: readonly Entitlement[],
  entitlementsAtRequest: readonly Entitlement[],
  purchases: readonly Purchase[],
  now: Date,
): Entitlement[] {
  return PRODUCT_IDS.flatMap((productId) => {
    const entitlement = findProduct(entitlements, productId);
    const isReplyStale = entitlement !== findProduct(entitlementsAtRequest, productId);
    if (isReplyStale) return entitlement ?? [];
    const purchase = findProduct(purchases, productId);
    return purchase ? createEntitlement(purchase, now) : [];
  });
}

function findProduct<Entry extends Purchase>(
  entries: readonly Entry[],
  productId: ProductId,
): Entry | undefined {
  return entries.find((entry) => entry.productId === productId);
}
