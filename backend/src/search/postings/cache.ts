import { LRUCache } from 'lru-cache';
import { RoaringBitmap32 } from 'roaring-wasm';
import type { Database } from '../../core/database';
import { queryPostingUpdate, type PostingChange } from './queries';

/** The numbers of the profiles that have each term. */
export type PostingLists = ReadonlyMap<string, RoaringBitmap32>;

/** The reads that share one refresh. */
interface Batch {
  terms: Set<string>;
  lists: Promise<PostingLists>;
}

// Covers the bitmap's allocations, the term and the cache entry, with the garbage collector's headroom.
const ENTRY_OVERHEAD_BYTES = 2000;

/**
 * Holds recently used posting lists as bitmaps. Every read first replays the database's change log, so it
 * sees all that was committed before it, on any server.
 */
export class PostingCache {
  private readonly lists: LRUCache<string, RoaringBitmap32>;
  /** Bitmaps live in WebAssembly memory, and are freed once no reader can hold them. */
  private readonly evictedLists = new Set<RoaringBitmap32>();
  private lastChangeId: string | null = null;
  private lastBatch: Batch | null = null;
  private waitingBatch: Batch | null = null;

  constructor(
    private readonly db: Database,
    maxByteCount: number,
  ) {
    this.lists = new LRUCache({
      maxSize: maxByteCount,
      sizeCalculation: (list) => list.getSerializationSizeInBytes('portable') + ENTRY_OVERHEAD_BYTES,
      dispose: (list) => this.evictedLists.add(list),
    });
  }

  /** The share of the capacity that is in use, from 0 to 1. */
  getFillRatio(): number {
    return this.lists.calculatedSize / this.lists.maxSize;
  }

  /** Calls `reader` with the current lists of `terms`. It must be synchronous, and neither change nor keep them. */
  readLists<Result>(terms: Iterable<string>, reader: (lists: PostingLists) => Result): Promise<Result> {
    this.waitingBatch ??= this.scheduleBatch();
    for (const term of terms) this.waitingBatch.terms.add(term);
    return this.waitingBatch.lists.then(reader);
  }

  /** Frees every bitmap. No read may be in progress. */
  dispose(): void {
    this.lists.clear();
    this.freeEvictedLists();
  }

  /** Refreshes run one at a time, so changes apply in order. The reads that arrive meanwhile share the next. */
  private scheduleBatch(): Batch {
    const terms = new Set<string>();
    const lists = Promise.allSettled([this.lastBatch?.lists]).then(() => {
      this.waitingBatch = null;
      return this.refreshLists(terms);
    });
    this.lastBatch = { terms, lists };
    return this.lastBatch;
  }

  private async refreshLists(terms: Set<string>): Promise<PostingLists> {
    const lists = new Map<string, RoaringBitmap32>();
    const missingTerms: string[] = [];
    for (const term of terms) {
      const list = this.lists.get(term);
      lists.set(term, list ?? new RoaringBitmap32());
      if (!list) missingTerms.push(term);
    }
    const { lastChangeId, changes, chunks } = await queryPostingUpdate(
      this.db,
      this.lastChangeId,
      missingTerms,
    );
    this.freeEvictedLists();

    const hasMissedChanges = lastChangeId !== this.lastChangeId && changes.length === 0;
    this.lastChangeId = lastChangeId;
    if (hasMissedChanges && this.lists.size > 0) {
      this.lists.clear();
      return this.refreshLists(terms);
    }

    for (const change of changes) this.applyChange(change);
    for (const { term, profileNumbers } of chunks) lists.get(term)?.addMany(profileNumbers);
    for (const term of missingTerms) lists.get(term)?.shrinkToFit();
    // Storing can evict a list, which would then miss later changes, so it comes last.
    const grownTerms = new Set([...changes.flatMap(({ addedTerms }) => addedTerms), ...missingTerms]);
    for (const term of grownTerms) this.storeList(term, lists.get(term) ?? this.lists.peek(term));
    return lists;
  }

  /** The LRU cache measures an entry only when it is added, so a list that grew is removed first. */
  private storeList(term: string, list: RoaringBitmap32 | undefined): void {
    if (!list) return;
    this.lists.delete(term);
    this.evictedLists.delete(list);
    this.lists.set(term, list);
  }

  private applyChange({ profileNumber, addedTerms, removedTerms }: PostingChange): void {
    for (const term of addedTerms) this.lists.peek(term)?.add(profileNumber);
    for (const term of removedTerms) this.lists.peek(term)?.delete(profileNumber);
  }

  private freeEvictedLists(): void {
    for (const list of this.evictedLists) list.dispose();
    this.evictedLists.clear();
  }
}
