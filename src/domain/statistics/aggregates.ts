export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

export function calculateMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
}

/** Keys are in order of first occurrence, and each group keeps the order of `items`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
