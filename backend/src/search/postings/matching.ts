import { RoaringBitmap32 } from 'roaring-wasm';
import type { TermQuery } from '../terms';
import type { PostingLists } from './cache';

type CompoundQuery = Exclude<TermQuery, string>;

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
    if (!candidates) return this.evaluateWholeQuery(query);
    if (typeof query !== 'string' && !this.results.has(query)) return this.combineOperands(query, candidates);
    const matches = this.evaluateWholeQuery(query);
    // Most cities of a ring hold no candidate, and testing for that allocates nothing.
    return candidates.intersects(matches) ? RoaringBitmap32.and(candidates, matches) : this.emptyList;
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
    if (operator === '|') return operands.reduce((sum, operand) => sum + this.estimateMatchCount(operand), 0);
    // After an empty operand the others are not read, and so need not be cached.
    if (operands.some((operand) => this.estimateMatchCount(operand) === 0)) return 0;
    return Math.min(...operands.map((operand) => this.estimateMatchCount(operand)));
  }

  private combineOperands(
    { operator, operands }: CompoundQuery,
    candidates?: RoaringBitmap32,
  ): RoaringBitmap32 {
    if (operator === '&!') {
      const matches = this.evaluateQuery(operands[0], candidates);
      return RoaringBitmap32.andNot(matches, this.evaluateQuery(operands[1], matches));
    }

    // The rarest operand goes first, which keeps the intermediate results small.
    const sortedOperands = operands.toSorted(
      (first, second) => this.estimateMatchCount(first) - this.estimateMatchCount(second),
    );
    if (operator === '|') {
      // `orMany` converts even the shortest lists to bitsets, so its cost grows with the number of profiles.
      const union = new RoaringBitmap32();
      for (const operand of sortedOperands) union.orInPlace(this.evaluateQuery(operand, candidates));
      return union;
    }
    let matches = candidates;
    for (const operand of sortedOperands) matches = this.evaluateQuery(operand, matches);
    return matches ?? this.emptyList;
  }
}
