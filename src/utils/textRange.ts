/** `end` is exclusive. */
export type TextRange = { start: number; end: number };

export function isOffsetInRanges(offset: number, ranges: readonly TextRange[]): boolean {
  return ranges.some(({ start, end }) => start <= offset && offset < end);
}

/** Splits `text` at both ends of each range. The ranges can overlap, in any order. */
export function splitAtRanges(
  text: string,
  ranges: readonly TextRange[],
): { offset: number; text: string }[] {
  const offsets = [...new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])])]
    .filter((offset) => offset < text.length)
    .sort((first, second) => first - second);
  return offsets.map((offset, index) => ({ offset, text: text.slice(offset, offsets[index + 1]) }));
}
