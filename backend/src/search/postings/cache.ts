import { RoaringBitmap32 } from 'roaring-wasm';
import type { Database } from '../../core/database';
import { ListStore } from './listStore';
import { queryPostingUpdate, type PostingChange } from './queries';

/** The numbers of the profiles that have each term. */
export type PostingLists = ReadonlyMap<string, RoaringBitmap32>;

/** The reads that share one refresh. */
interface Batch {
  terms: Set<string>;
  lists: Promise<PostingLists>;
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

  /** Frees every bitmap. No read may be in progress. */
  dispose(): void {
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
      lists.set(term, list ?? new RoaringBitmap32());
      if (!list) missingTerms.push(term);
    }
    const { lastChangeId, changes, chunks } = await queryPostingUpdate(
      this.db,
      this.lastChangeId,
      missingTerms,
    );
    // The previous batch's readers have finished by now.
    this.store.freeRemovedLists();

    const hasMissedChanges =
      this.lastChangeId !== null && lastChangeId !== this.lastChangeId && changes.length === 0;
    this.lastChangeId = lastChangeId;
    if (hasMissedChanges) {
      this.store.clear();
      return this.refreshLists(terms);
    }

    for (const change of changes) this.applyChange(change);
    for (const { term, profileNumbers } of chunks) lists.get(term)?.addMany(profileNumbers);
    for (const term of missingTerms) lists.get(term)?.shrinkToFit();
    // Storing can evict a list, which would then miss later changes, so it comes last.
    const grownTerms = new Set([...changes.flatMap(({ addedTerms }) => addedTerms), ...missingTerms]);
    for (const term of grownTerms) {
      const list = lists.get(term) ?? this.store.getList(term);
      if (list) this.store.setList(term, list);
    }
    return lists;
  }

  private applyChange({ profileNumber, addedTerms, removedTerms }: PostingChange): void {
    for (const term of addedTerms) this.store.getList(term)?.add(profileNumber);
    for (const term of removedTerms) this.store.getList(term)?.delete(profileNumber);
  }
}
