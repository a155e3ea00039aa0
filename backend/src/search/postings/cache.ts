import { RoaringBitmap32 } from 'roaring-wasm';
import type { Database } from '../../core/database';
import { ListStore } from './listStore';
import { queryPostingUpdate, type PostingUpdate } from './queries';

/** The numbers of the profiles that have each term. */
export type PostingLists = ReadonlyMap<string, RoaringBitmap32>;

/** The reads that share one refresh. */
interface Batch {
  terms: Set<string>;
  lists: Promise<PostingLists>;
}

function buildLists(terms: string[], { chunks }: PostingUpdate): PostingLists {
  const lists = new Map(terms.map((term) => [term, new RoaringBitmap32()]));
  for (const { term, profileNumbers } of chunks) lists.get(term)?.addMany(profileNumbers);
  for (const list of lists.values()) list.shrinkToFit();
  return lists;
}

/**
 * Holds recently used posting lists as bitmaps. Every read first replays the database's change log, so it
 * sees all that was committed before it, on any server.
 */
export class PostingCache {
  private readonly store: ListStore;
  private lastChangeId: string | null = null;
  private lastBatch: Batch | null = null;
  private waitingBatch: Batch | null = null;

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
  readLists<Result>(terms: Iterable<string>, reader: (lists: PostingLists) => Result): Promise<Result> {
    this.waitingBatch ??= this.scheduleBatch();
    for (const term of terms) this.waitingBatch.terms.add(term);
    return this.waitingBatch.lists.then(reader);
  }

  /** Frees every bitmap, after the reads in progress. */
  async dispose(): Promise<void> {
    await Promise.allSettled([this.lastBatch?.lists]);
    this.store.clear();
    this.store.freeRemovedLists();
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
      const list = this.store.getList(term);
      if (list) lists.set(term, list);
      else missingTerms.push(term);
    }
    const update = await queryPostingUpdate(this.db, this.lastChangeId, missingTerms);
    // Only after the await, by when the previous batch's readers have finished.
    this.store.freeRemovedLists();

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
