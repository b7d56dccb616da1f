/** Returns a number in [0, 1). */
export type Random = () => number;

export function pickRandomItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}
