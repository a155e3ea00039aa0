import { RoaringBitmap32 } from 'roaring-wasm';
import type { TermQuery } from '../terms';
import type { PostingLists } from './cache';

type CompoundQuery = Exclude<TermQuery, string>;

// A longer union, such as the cities of a ring, is cheaper built once than intersected operand by operand.
const MAX_DISTRIBUTED_UNION_LENGTH = 6;

/** Evaluates the queries of one search, each shared subquery once. Callers must not change a result. */
export class QueryEvaluator {
  private readonly results = new Map<TermQuery, RoaringBitmap32>();
  private readonly estimates = new Map<TermQuery, number>();
  private readonly emptyList = new RoaringBitmap32();

  constructor(private readonly lists: PostingLists) {}

  /** An upper bound on the number of matches. */
  estimateMatchCount(query: TermQuery): number {
    let estimate = this.estimates.get(query);
    if (estimate === undefined) {
      estimate =
        typeof query === 'string' ? (this.lists.get(query)?.size ?? 0) : this.combineEstimates(query);
      this.estimates.set(query, estimate);
    }
    return estimate;
  }

  /** Returns the profiles that match `query`, among `candidates` if given. An unbounded query needs them. */
  evaluateQuery(query: TermQuery, candidates?: RoaringBitmap32): RoaringBitmap32 {
    if (candidates?.isEmpty || this.estimateMatchCount(query) === 0) return this.emptyList;
    if (candidates && typeof query !== 'string' && !this.results.has(query)) {
      const isLongUnion = query.operator === '|' && query.operands.length > MAX_DISTRIBUTED_UNION_LENGTH;
      if (!isLongUnion) return this.combineOperands(query, candidates);
    }
    const matches = this.evaluateWholeQuery(query);
    return candidates ? RoaringBitmap32.and(candidates, matches) : matches;
  }

  private evaluateWholeQuery(query: TermQuery): RoaringBitmap32 {
    if (typeof query === 'string') return this.lists.get(query) ?? this.emptyList;
    let matches = this.results.get(query);
    if (!matches) {
      matches = this.combineOperands(query);
      this.results.set(query, matches);
      this.estimates.set(query, matches.size);
    }
    return matches;
  }

  private combineEstimates({ operator, operands }: CompoundQuery): number {
    if (operator === '&!') return this.estimateMatchCount(operands[0]);
    return operator === '&'
      ? operands.reduce((least, operand) => Math.min(least, this.estimateMatchCount(operand)), Infinity)
      : operands.reduce((sum, operand) => sum + this.estimateMatchCount(operand), 0);
  }

  private combineOperands(
    { operator, operands }: CompoundQuery,
    candidates?: RoaringBitmap32,
  ): RoaringBitmap32 {
    if (operator === '|') {
      const parts = operands.map((operand) => this.evaluateQuery(operand, candidates));
      return RoaringBitmap32.orMany(parts.filter((part) => part !== this.emptyList));
    }
    if (operator === '&!') {
      const matches = this.evaluateQuery(operands[0], candidates);
      return RoaringBitmap32.andNot(matches, this.evaluateQuery(operands[1], matches));
    }

    // The rarest operand goes first, so that each intersection has a small side.
    const sortedOperands = operands.toSorted(
      (first, second) => this.estimateMatchCount(first) - this.estimateMatchCount(second),
    );
    let matches = candidates;
    for (const operand of sortedOperands) matches = this.evaluateQuery(operand, matches);
    return matches ?? this.emptyList;
  }
}
