import {
  combineFlags,
  createEntitlement,
  isRelock,
  type EntitlementFlags,
  type ProductId,
} from './entitlements';

const NOW = new Date('2027-10-10T03:00:00.000Z');

function createEntitlements(productIds: ProductId[]) {
  return productIds.map((productId) => createEntitlement({ productId, transactionId: '42' }, NOW));
}

describe('createEntitlement', () => {
  it.each([
    ['unlock_all', false],
    ['unlock_all_no_ads', true],
  ] as const)('grants %s unlockAll, with noAds %s', (productId, expectedNoAds) => {
    expect(createEntitlement({ productId, transactionId: '42' }, NOW)).toEqual({
      productId,
      transactionId: '42',
      unlockAll: true,
      noAds: expectedNoAds,
      verifiedAt: '2027-10-10T03:00:00.000Z',
      omissionCount: 0,
      firstOmittedAt: null,
    });
  });
});

describe('combineFlags', () => {
  it.each<[ProductId[], EntitlementFlags]>([
    [[], { unlockAll: false, noAds: false }],
    [['unlock_all'], { unlockAll: true, noAds: false }],
    [['unlock_all', 'unlock_all_no_ads'], { unlockAll: true, noAds: true }],
    [['unlock_all_no_ads', 'unlock_all'], { unlockAll: true, noAds: true }],
  ])('combines %j into %j', (productIds, expectedFlags) => {
    expect(combineFlags(createEntitlements(productIds))).toEqual(expectedFlags);
  });
});

describe('isRelock', () => {
  it.each<[boolean, string, ProductId[], ProductId[]]>([
    [true, 'the only product is revoked', ['unlock_all'], []],
    [false, 'one of two products is revoked', ['unlock_all', 'unlock_all_no_ads'], ['unlock_all']],
    [false, 'a product is bought', [], ['unlock_all']],
    [false, 'nothing was owned', [], []],
  ])('is %s when %s', (expectedIsRelock, _name, previousIds, nextIds) => {
    const previousEntitlements = createEntitlements(previousIds);
    const nextEntitlements = createEntitlements(nextIds);

    expect(isRelock(previousEntitlements, nextEntitlements)).toBe(expectedIsRelock);
  });
});
