import { isOffsetInRanges, splitAtRanges } from './textRange';

describe('isOffsetInRanges', () => {
  it("includes a range's start and excludes its end", () => {
    const ranges = [{ start: 1, end: 3 }];

    expect([0, 1, 2, 3].filter((offset) => isOffsetInRanges(offset, ranges))).toEqual([1, 2]);
  });
});

describe('splitAtRanges', () => {
  it('splits at every boundary of overlapping ranges', () => {
    const ranges = [
      { start: 2, end: 4 },
      { start: 1, end: 3 },
    ];

    expect(splitAtRanges('abcdef', ranges).map(({ text }) => text)).toEqual([
      'a',
      'b',
      'c',
      'd',
      'ef',
    ]);
  });

  it('returns no empty part for a range that covers the text', () => {
    expect(splitAtRanges('miso', [{ start: 0, end: 4 }])).toEqual([{ offset: 0, text: 'miso' }]);
  });
});
