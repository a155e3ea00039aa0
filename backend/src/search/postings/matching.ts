// Evaluates term queries on posting lists. A result can be one of the lists, so callers must not change it.
import { RoaringBitmap32 } from 'roaring-wasm';
import type { TermQuery } from '../analyser/terms';
import type { PostingLists } from './cache';

/** An upper bound on the number of matches. */
export function estimateMatchCount(lists: PostingLists, query: TermQuery): number {
  if (typeof query === 'string') return lists.get(query)?.size ?? 0;
  const counts = query.operands.map((operand) => estimateMatchCount(lists, operand));
  if (query.operator === '&!') return counts[0] ?? 0;
  return query.operator === '&' ? Math.min(...counts) : counts.reduce((sum, count) => sum + count, 0);
}

/** Returns the profiles that match `query`, among `candidates` if given. */
export function evaluateQuery(
  lists: PostingLists,
  query: TermQuery,
  candidates?: RoaringBitmap32,
): RoaringBitmap32 {
  if (candidates?.isEmpty) return candidates;
  if (typeof query === 'string') {
    const list = lists.get(query) ?? new RoaringBitmap32();
    return candidates ? RoaringBitmap32.and(candidates, list) : list;
  }
  if (query.operator === '|') {
    return query.operands
      .map((operand) => evaluateQuery(lists, operand, candidates))
      .reduce((union, matches) => union.orInPlace(matches), new RoaringBitmap32());
  }
  if (query.operator === '&!') {
    const matches = evaluateQuery(lists, query.operands[0], candidates);
    return RoaringBitmap32.andNot(matches, evaluateQuery(lists, query.operands[1], matches));
  }

  // The rarest operand goes first, so that each intersection has a small side.
  const operands = query.operands.toSorted(
    (first, second) => estimateMatchCount(lists, first) - estimateMatchCount(lists, second),
  );
  let matches = candidates;
  for (const operand of operands) matches = evaluateQuery(lists, operand, matches);
  return matches ?? new RoaringBitmap32();
}
