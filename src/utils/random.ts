/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

export function shuffleArray<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
