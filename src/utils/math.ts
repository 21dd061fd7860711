export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}

/** Returns 0 when `totalCount` is 0. */
export function calculateRatio(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : count / totalCount;
}

export function convertToPercent(ratio: number): number {
  return Math.round(ratio * 100);
}
