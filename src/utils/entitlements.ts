export const PRODUCT_IDS = ['unlock_all', 'unlock_all_no_ads'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export type Purchase = { productId: ProductId; transactionId: string };

export type EntitlementFlags = { unlockAll: boolean; noAds: boolean };

export type Entitlement = Purchase &
  EntitlementFlags & {
    verifiedAt: string;
    /** How many successful store replies in a row have lacked the product. */
    omissionCount: number;
    firstOmittedAt: string | null;
  };

export function createEntitlement({ productId, transactionId }: Purchase, now: Date): Entitlement {
  return {
    productId,
    transactionId,
    unlockAll: true,
    noAds: productId === 'unlock_all_no_ads',
    verifiedAt: now.toISOString(),
    omissionCount: 0,
    firstOmittedAt: null,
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

export function findProduct<Entry extends { productId: ProductId }>(
  entries: readonly Entry[],
  productId: ProductId,
): Entry | undefined {
  return entries.find((entry) => entry.productId === productId);
}
