import {
  createEntitlement,
  findProduct,
  PRODUCT_IDS,
  type Entitlement,
  type ProductId,
  type Purchase,
} from './entitlements';
import { DAY_MS } from './localDay';

// Both stores sometimes omit an owned product, and on Play a refund appears only as an omission.
const RELOCK_OMISSION_COUNT = 3;
const RELOCK_OMISSION_SPAN_MS = 14 * DAY_MS;

const PENDING_TIMEOUT_MS = 3 * DAY_MS;

export type PendingPurchase = { productId: ProductId; startedAt: string };

export type Ownership = { entitlements: Entitlement[]; pendingPurchases: PendingPurchase[] };

export type OwnershipReply = {
  purchases: Purchase[];
  /** Absent when the store does not report pending purchases. */
  pendingProductIds?: ProductId[];
};

export function addPurchases(
  { entitlements, pendingPurchases }: Ownership,
  purchases: readonly Purchase[],
  now: Date,
): Ownership {
  return {
    entitlements: PRODUCT_IDS.flatMap((productId) => {
      const purchase = findProduct(purchases, productId);
      return purchase
        ? createEntitlement(purchase, now)
        : (findProduct(entitlements, productId) ?? []);
    }),
    pendingPurchases: pendingPurchases.filter(
      ({ productId }) => !findProduct(purchases, productId),
    ),
  };
}

export function addPendingPurchase(
  ownership: Ownership,
  productId: ProductId,
  now: Date,
): Ownership {
  // The approval can be delivered before the pending result.
  if (findProduct(ownership.entitlements, productId)) return ownership;
  const otherPurchases = ownership.pendingPurchases.filter(
    (entry) => entry.productId !== productId,
  );
  return {
    ...ownership,
    pendingPurchases: [...otherPurchases, { productId, startedAt: now.toISOString() }],
  };
}

/** Matches by transaction: a refund can be delivered after the product was bought again. */
export function removePurchase(ownership: Ownership, { transactionId }: Purchase): Ownership {
  const entitlements = ownership.entitlements.filter(
    (entry) => entry.transactionId !== transactionId,
  );
  return { ...ownership, entitlements };
}

/** Ignores what `reply` says of a product that changed after `ownershipAtRequest`. */
export function applyOwnershipReply(
  ownership: Ownership,
  ownershipAtRequest: Ownership,
  reply: OwnershipReply,
  now: Date,
): Ownership {
  const entitlements = PRODUCT_IDS.flatMap((productId) => {
    const entitlement = findProduct(ownership.entitlements, productId);
    const entitlementAtRequest = findProduct(ownershipAtRequest.entitlements, productId);
    if (entitlement?.transactionId !== entitlementAtRequest?.transactionId) {
      return entitlement ?? [];
    }
    const purchase = findProduct(reply.purchases, productId);
    if (purchase) return createEntitlement(purchase, now);
    return (entitlement && recordOmission(entitlement, now)) ?? [];
  });
  return reconcilePendingPurchases({ ...ownership, entitlements }, ownershipAtRequest, reply, now);
}

/** Like applyOwnershipReply, but never removes an entitlement or counts an omission. */
export function applyRestoreReply(
  ownership: Ownership,
  ownershipAtRequest: Ownership,
  reply: OwnershipReply,
  now: Date,
): Ownership {
  const restoredOwnership = addPurchases(ownership, reply.purchases, now);
  return reconcilePendingPurchases(restoredOwnership, ownershipAtRequest, reply, now);
}

/** Returns null once the omissions amount to a revocation. */
function recordOmission(entitlement: Entitlement, now: Date): Entitlement | null {
  // A clock that is behind would start the span early.
  if (now.toISOString() < entitlement.verifiedAt) return entitlement;
  const omissionCount = entitlement.omissionCount + 1;
  const firstOmittedAt = entitlement.firstOmittedAt ?? now.toISOString();
  const spanMs = now.getTime() - Date.parse(firstOmittedAt);
  const isRevoked = omissionCount >= RELOCK_OMISSION_COUNT && spanMs >= RELOCK_OMISSION_SPAN_MS;
  return isRevoked ? null : { ...entitlement, omissionCount, firstOmittedAt };
}

function reconcilePendingPurchases(
  ownership: Ownership,
  ownershipAtRequest: Ownership,
  { pendingProductIds }: OwnershipReply,
  now: Date,
): Ownership {
  const pendingPurchases = PRODUCT_IDS.flatMap((productId) => {
    if (findProduct(ownership.entitlements, productId)) return [];
    const purchase = findProduct(ownership.pendingPurchases, productId);
    if (purchase !== findProduct(ownershipAtRequest.pendingPurchases, productId)) {
      return purchase ?? [];
    }
    if (!pendingProductIds) return purchase && !hasTimedOut(purchase, now) ? purchase : [];
    if (!pendingProductIds.includes(productId)) return [];
    return purchase ?? { productId, startedAt: now.toISOString() };
  });
  return { ...ownership, pendingPurchases };
}

function hasTimedOut({ startedAt }: PendingPurchase, now: Date): boolean {
  // After a clock correction, `startedAt` can be in the future.
  return Math.abs(now.getTime() - Date.parse(startedAt)) >= PENDING_TIMEOUT_MS;
}
