import { calculateColumnWidths, estimateMaxWidth } from './figureLayout';
import { sumNumbers } from '../math';

describe('estimateMaxWidth', () => {
  it('does not count marks', () => {
    expect(estimateMaxWidth(['**[淡口](usukuchi-shoyu)**'])).toBe(estimateMaxWidth(['淡口']));
  });
});

describe('calculateColumnWidths', () => {
  const columns = [['再仕込み醤油'], ['食塩水の代わりに生揚げ醤油を使って仕込む']];

  it.each([18, 40])('uses all of an available width of %d', (availableWidth) => {
    expect(sumNumbers(calculateColumnWidths(columns, availableWidth)!)).toBeCloseTo(availableWidth);
  });

  it('keeps a short column on one line and wraps the long one', () => {
    expect(calculateColumnWidths(columns, 18)![0]).toBeCloseTo(estimateMaxWidth(columns[0]!));
  });

  it('fits a long Japanese word before it widens a sentence', () => {
    const word = 'ポストバイオティクス';
    const widths = calculateColumnWidths([[word], ['死んだ菌や菌の成分']], 16);
    expect(widths![0]).toBeCloseTo(estimateMaxWidth([word]));
  });

  it('returns null when a word would be split', () => {
    expect(calculateColumnWidths([['Zygosaccharomyces'], ['Tetragenococcus']], 18)).toBeNull();
  });
});
