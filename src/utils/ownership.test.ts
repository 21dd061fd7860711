import type { Purchase } from './entitlements';
import {
  addPendingPurchase,
  addPurchases,
  applyOwnershipReply,
  applyRestoreReply,
  type Ownership,
  type OwnershipReply,
} from './ownership';

const PURCHASE: Purchase = { productId: 'unlock_all', transactionId: '42' };
const EMPTY_REPLY: OwnershipReply = { purchases: [] };
const LISTING_REPLY: OwnershipReply = { purchases: [PURCHASE] };
const NOTHING_OWNED: Ownership = { entitlements: [], pendingPurchases: [] };
const OWNED = addPurchases(NOTHING_OWNED, [PURCHASE], createDate(-100));
const PENDING = addPendingPurchase(NOTHING_OWNED, 'unlock_all', createDate(0));

function createDate(dayOffset: number) {
  return new Date(Date.UTC(2027, 9, 10) + dayOffset * 86_400_000);
}

/** Applies `reply` once at each of `dayOffsets`. */
function applyReplies(initialOwnership: Ownership, reply: OwnershipReply, dayOffsets: number[]) {
  return dayOffsets.reduce(
    (ownership, dayOffset) =>
      applyOwnershipReply(ownership, ownership, reply, createDate(dayOffset)),
    initialOwnership,
  );
}

describe('an omitted product', () => {
  it.each([
    { dayOffsets: [0], expectedCount: 1 },
    { dayOffsets: [0, 365], expectedCount: 1 },
    { dayOffsets: [0, 1, 2, 3, 13.99], expectedCount: 1 },
    { dayOffsets: [365, 0, 1], expectedCount: 1 },
    { dayOffsets: [-365, 0, 1], expectedCount: 1 },
    { dayOffsets: [0, 0, 14], expectedCount: 0 },
  ])(
    'leaves $expectedCount entitlements after days $dayOffsets',
    ({ dayOffsets, expectedCount }) => {
      expect(applyReplies(OWNED, EMPTY_REPLY, dayOffsets).entitlements).toHaveLength(expectedCount);
    },
  );

  it('starts its count again after a reply that lists it', () => {
    const relisted = applyReplies(applyReplies(OWNED, EMPTY_REPLY, [0, 1]), LISTING_REPLY, [2]);

    expect(applyReplies(relisted, EMPTY_REPLY, [14, 15, 16]).entitlements).toHaveLength(1);
  });

  it('starts its count again when the listing reply overlapped the omitting one', () => {
    const omitted = applyReplies(OWNED, EMPTY_REPLY, [0]);

    const { entitlements } = applyOwnershipReply(omitted, OWNED, LISTING_REPLY, createDate(0));

    expect(entitlements).toMatchObject([{ omissionCount: 0, firstOmittedAt: null }]);
  });

  it('is not counted in a reply requested before its purchase', () => {
    expect(applyOwnershipReply(OWNED, NOTHING_OWNED, EMPTY_REPLY, createDate(0))).toEqual(OWNED);
  });

  it('is not counted by a restore', () => {
    expect(applyRestoreReply(OWNED, OWNED, EMPTY_REPLY, createDate(0))).toEqual(OWNED);
  });
});

describe('a pending purchase', () => {
  const droppingReply: OwnershipReply = { purchases: [], pendingProductIds: [] };

  it.each([
    { dayOffset: 2.99, expectedCount: 1 },
    { dayOffset: 3, expectedCount: 0 },
    { dayOffset: -365, expectedCount: 0 },
  ])(
    'leaves $expectedCount entries on day $dayOffset if unreported',
    ({ dayOffset, expectedCount }) => {
      const { pendingPurchases } = applyReplies(PENDING, EMPTY_REPLY, [dayOffset]);

      expect(pendingPurchases).toHaveLength(expectedCount);
    },
  );

  it('is not dropped by a reply requested before it started', () => {
    expect(applyOwnershipReply(PENDING, NOTHING_OWNED, droppingReply, createDate(0))).toEqual(
      PENDING,
    );
  });

  it('is dropped by a restore that no longer lists it', () => {
    expect(applyRestoreReply(PENDING, PENDING, droppingReply, createDate(0))).toEqual(
      NOTHING_OWNED,
    );
  });

  it('is not added for an owned product', () => {
    expect(addPendingPurchase(OWNED, 'unlock_all', createDate(0)).pendingPurchases).toEqual([]);
  });
});
