import PQueue from 'p-queue';
import { RoaringBitmap32 } from 'roaring-wasm';
import type { Database } from '../../core/database';
import { ListStore } from './listStore';
import { queryPostingUpdate, type PostingUpdate } from './queries';

/** The numbers of the profiles that have each term. */
export type PostingLists = Pick<Map<string, RoaringBitmap32>, 'get'>;

interface Read {
  terms: string[];
  complete(lists: PostingLists): void;
  fail(error: unknown): void;
}

/** Stops a reader at the first list that is not cached. */
const CACHE_MISS = new Error('Posting list is not cached');

function buildLists(terms: string[], { chunks }: PostingUpdate): Map<string, RoaringBitmap32> {
  const lists = new Map(terms.map((term) => [term, new RoaringBitmap32()]));
  for (const { term, profileNumbers } of chunks) lists.get(term)?.addMany(profileNumbers);
  for (const list of lists.values()) list.shrinkToFit();
  return lists;
}

/**
 * Holds recently used posting lists as bitmaps. Every read is checked against the database's change log, so it
 * sees all that was committed before it, on any server.
 */
export class PostingCache {
  private readonly store: ListStore;
  private lastChangeId: string | null = null;
  private readonly waitingReads: Read[] = [];
  /** Refreshes run one at a time, so changes apply in order. */
  private readonly refreshQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly db: Database,
    maxByteCount: number,
  ) {
    this.store = new ListStore(maxByteCount);
  }

  /** The share of the capacity that is in use, from 0 to 1. */
  getFillRatio(): number {
    return this.store.getFillRatio();
  }

  /** Calls `reader` with the current lists of `terms`. It must be synchronous, and neither change nor keep them. */
  readLists<Result>(terms: string[], reader: (lists: PostingLists) => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waitingReads.push({ terms, complete: (lists) => resolve(reader(lists)), fail: reject });
      // The reads that arrive before a refresh starts share it.
      if (this.waitingReads.length === 1)
        queueMicrotask(() => void this.refreshQueue.add(() => this.serveReads()));
    });
  }

  /** Like `readLists` without a query. Returns `null` unless the cache is at `changeId` and has every list that is read. */
  readCachedLists<Result>(changeId: string, reader: (lists: PostingLists) => Result): Result | null {
    if (changeId !== this.lastChangeId) return null;
    const getList = (term: string): RoaringBitmap32 => {
      const list = this.store.getList(term);
      if (!list) throw CACHE_MISS;
      return list;
    };
    try {
      return reader({ get: getList });
    } catch (error) {
      if (error === CACHE_MISS) return null;
      throw error;
    }
  }

  /** Frees every bitmap, after the reads in progress. */
  async dispose(): Promise<void> {
    await this.refreshQueue.add(() => {
      this.store.clear();
      this.store.freeRemovedLists();
    });
  }

  /** Readers are synchronous, so no bitmap is in use once the loop ends. */
  private async serveReads(): Promise<void> {
    const reads = this.waitingReads.splice(0);
    const refresh = this.refreshLists(new Set(reads.flatMap(({ terms }) => terms)));
    for (const read of reads) {
      try {
        read.complete(await refresh);
      } catch (error) {
        read.fail(error);
      }
    }
    this.store.freeRemovedLists();
  }

  private async refreshLists(terms: Set<string>): Promise<PostingLists> {
    const lists = new Map<string, RoaringBitmap32>();
    const missingTerms: string[] = [];
    for (const term of terms) {
      const list = this.store.getList(term);
      if (list) lists.set(term, list);
      else missingTerms.push(term);
    }
    const update = await queryPostingUpdate(this.db, this.lastChangeId, missingTerms);
    if (!this.applyUpdate(update)) {
      // Catches up without loading any list, and then starts again.
      const emptyLists = await this.refreshLists(new Set());
      return terms.size > 0 ? this.refreshLists(terms) : emptyLists;
    }
    for (const [term, list] of buildLists(missingTerms, update)) {
      this.store.setList(term, list);
      lists.set(term, list);
    }
    return lists;
  }

  /** Returns whether the lists that the store held before are now as current as `update`. */
  private applyUpdate({ changes, lastChangeId }: PostingUpdate): boolean {
    this.lastChangeId ??= lastChangeId;
    const hasMissedChanges = changes.length === 0 && this.lastChangeId !== lastChangeId;
    if (hasMissedChanges) {
      this.store.clear();
      this.lastChangeId = lastChangeId;
      return false;
    }

    for (const { id, profileNumber, addedTerms, removedTerms } of changes) {
      for (const term of addedTerms) this.store.getList(term)?.add(profileNumber);
      for (const term of removedTerms) this.store.getList(term)?.delete(profileNumber);
      this.lastChangeId = id;
    }
    // Growth can evict a list, which would then miss later changes, so it is recorded last.
    for (const term of new Set(changes.flatMap(({ addedTerms }) => addedTerms))) {
      const list = this.store.getList(term);
      if (list) this.store.setList(term, list);
    }
    return this.lastChangeId === lastChangeId;
  }
}
