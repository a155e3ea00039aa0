import type { CatalogFilters, CatalogSearchPage } from '@crewfolk/contract/catalog';
import type { Page } from '@crewfolk/contract/route';
import type { SearchInput } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimits';
import { parseQuery, type ParsedQuery } from '../search/analyser/queries';
import {
  compileSteps,
  listProseSteps,
  listRequiredConditions,
  type CompiledStep,
  type Step,
} from '../search/analyser/steps';
import { formatTsquery, matchAll, type TermQuery } from '../search/analyser/terms';
import { listChips } from '../search/chips';
import { queryCatalog, type CatalogRequest } from './query';

/** With several crafts, the matches for all of them come before any near miss. */
function listCatalogSteps(query: ParsedQuery): Step[] {
  const steps =
    query.crafts.length > 0
      ? query.crafts.flatMap(({ value }) => listProseSteps(query, value))
      : listProseSteps(query, undefined);
  return [...steps.filter(({ heading }) => !heading), ...steps.filter(({ heading }) => heading)];
}

/** A repeated step matches nothing new, but costs an index scan in every band. */
function removeRepeatedSteps(steps: CompiledStep[]): CompiledStep[] {
  const tsqueries = steps.map(({ query }) => formatTsquery(query));
  return steps.filter(({ query }, index) => tsqueries.indexOf(formatTsquery(query)) === index);
}

export async function searchCatalog<Item>(
  context: UserContext,
  request: CatalogRequest,
  input: SearchInput,
): Promise<CatalogSearchPage<Item>> {
  await consumeRateLimit(context.rateLimiters.searches, context.viewerId, 'You have searched a lot.');
  const query = await parseQuery(context.db, input.q ?? '');
  const steps = removeRepeatedSteps(
    compileSteps(query, listCatalogSteps(query), listRequiredConditions(query, input)),
  );
  const stepQueries = steps.map((step) => step.query);
  const { items, next } = await queryCatalog<Item>(context, request, stepQueries);
  return {
    items: items.map(({ item, stepIndex }) => ({ ...item, isNearMiss: Boolean(steps[stepIndex]?.heading) })),
    next,
    chips: listChips(query),
    message: null,
  };
}

/** Lists the items that meet `filters` and `conditions`, which must not be empty, in the catalog's order. */
export async function browseCatalog<Item>(
  context: UserContext,
  request: CatalogRequest,
  filters: CatalogFilters,
  conditions: TermQuery[],
): Promise<Page<Item>> {
  const filterConditions = listRequiredConditions(await parseQuery(context.db, ''), filters);
  const step = matchAll([...conditions, ...filterConditions]);
  const { items, next } = await queryCatalog<Item>(context, request, [step]);
  return { items: items.map(({ item }) => item), next };
}
