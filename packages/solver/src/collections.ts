export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

/** Groups are in the order of their first item. */
export function groupBy<Item, Key>(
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

/** Returns a sorted copy. `getKey` is called once per item, so it may be random. */
export function sortDescending<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => second.key - first.key)
    .map(({ item }) => item);
}

/** Returns a copy without the spare capacity that `push` allocates. */
export function trimCapacity<Item>(items: readonly Item[]): Item[] {
  return items.slice();
}

export function countItems<Item>(items: readonly Item[]): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

/** Like `Array.map`, but identical items share one result. */
export function mapDistinct<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Result[] {
  const results = new Map<Item, Result>();
  return items.map((item) => {
    const result = results.get(item) ?? convertItem(item);
    results.set(item, result);
    return result;
  });
}
