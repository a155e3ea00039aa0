// Kind, remote and rate share their search terms, which saves intersecting three long lists.
import { LISTING_KIND_LABELS, type ListingFilters, type ListingInput } from '@crewfolk/contract/marketplace';
import { buildTerm, matchAll, matchAny, type TermQuery } from '../search/terms';
import { listBudgetFlags, listRateFlags } from './rateFlags';

function combineFlags(kind: string, isRemoteOnly: boolean, rateFlags: string[]): string[] {
  const prefix = isRemoteOnly ? `${kind}/remote` : kind;
  return [prefix, ...rateFlags.map((flag) => `${prefix}/${flag}`)];
}

export function listFilterTerms(listing: ListingInput): string[] {
  const rateFlags = listRateFlags(listing);
  const flags = combineFlags(listing.kind, false, rateFlags);
  if (listing.remote) flags.push(...combineFlags(listing.kind, true, rateFlags));
  return flags.map((flag) => buildTerm('flag', flag));
}

export function matchFilterTerms(filters: ListingFilters): TermQuery {
  function matchKind(kind: string): TermQuery {
    const flags = combineFlags(kind, filters.remote ?? false, listBudgetFlags(filters));
    return matchAll(flags.map((flag) => buildTerm('flag', flag)));
  }
  return filters.kind ? matchKind(filters.kind) : matchAny(Object.keys(LISTING_KIND_LABELS).map(matchKind));
}
