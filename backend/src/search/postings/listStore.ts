import { LRUCache } from 'lru-cache';
import type { RoaringBitmap32 } from 'roaring-wasm';

// Covers the bitmap's allocations, the term and the cache entry.
const ENTRY_OVERHEAD_BYTES = 1000;
const MIN_LONG_LIST_LENGTH = 100;
const MAX_SHORT_LIST_COUNT = 10_000;

/**
 * Keeps the most recently used posting lists. Short ones are kept apart, so that the names and typos that
 * are searched once cannot evict the long lists, which are slow to load.
 */
export class ListStore {
  private readonly longLists: LRUCache<string, RoaringBitmap32>;
  private readonly shortLists: LRUCache<string, RoaringBitmap32>;
  private readonly removedEntries: [term: string, list: RoaringBitmap32][] = [];

  constructor(maxLongListByteCount: number) {
    const dispose = (list: RoaringBitmap32, term: string): number => this.removedEntries.push([term, list]);
    this.shortLists = new LRUCache({ max: MAX_SHORT_LIST_COUNT, dispose });
    this.longLists = new LRUCache({
      maxSize: maxLongListByteCount,
      sizeCalculation: (list) => list.getSerializationSizeInBytes('portable') + ENTRY_OVERHEAD_BYTES,
      dispose,
    });
  }

  /** The share of `maxLongListByteCount` that is in use. */
  getFillRatio(): number {
    return this.longLists.calculatedSize / this.longLists.maxSize;
  }

  getList(term: string): RoaringBitmap32 | undefined {
    return this.longLists.get(term) ?? this.shortLists.get(term);
  }

  /** Adds a list, or files it again by its new size. */
  setList(term: string, list: RoaringBitmap32): void {
    this.longLists.delete(term);
    this.shortLists.delete(term);
    (list.size >= MIN_LONG_LIST_LENGTH ? this.longLists : this.shortLists).set(term, list);
  }

  clear(): void {
    this.longLists.clear();
    this.shortLists.clear();
  }

  /** Bitmaps live in WebAssembly memory. One that has left the store stays usable until this call. */
  freeRemovedLists(): void {
    for (const [term, list] of this.removedEntries.splice(0)) {
      if (this.getList(term) !== list) list.dispose();
    }
  }
}
