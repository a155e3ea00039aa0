/** A multimap that keeps insertion order and holds no entry for a key without items. */
export class KeyedSets<Item> {
  private readonly sets = new Map<string, Set<Item>>();

  /** Returns a function that removes the item. Calling it again does nothing. */
  addItem(key: string, item: Item): () => void {
    const items = this.sets.get(key) ?? new Set();
    this.sets.set(key, items.add(item));
    return () => {
      if (items.delete(item) && items.size === 0) this.sets.delete(key);
    };
  }

  listItems(key: string): Item[] {
    return [...(this.sets.get(key) ?? [])];
  }

  countItems(key: string): number {
    return this.sets.get(key)?.size ?? 0;
  }

  /** Removes and returns the key's oldest item, if the key has more than `maxCount`. */
  evictOldest(key: string, maxCount: number): Item | undefined {
    const items = this.sets.get(key);
    if (!items || items.size <= maxCount) return undefined;
    const oldest = items.values().next().value as Item;
    items.delete(oldest);
    return oldest;
  }
}
