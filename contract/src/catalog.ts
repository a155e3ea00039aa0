// What listings and events have in common.
import { buildTextSchema } from './schemas';
import { searchFields, type SearchFilters, type SearchPage } from './search';

export const MAX_DESCRIPTION_LENGTH = 2000;

export type CatalogFilters = Pick<SearchFilters, 'discipline' | 'city'>;

/** Near misses, such as the right craft in another city, follow all full matches. */
export type CatalogResult<Item> = Item & { isNearMiss: boolean };

export type CatalogSearchPage<Item> = SearchPage<CatalogResult<Item>>;

export const catalogFilterFields = { discipline: searchFields.discipline, city: searchFields.city };

export const descriptionSchema = buildTextSchema('Description', {
  minLength: 0,
  maxLength: MAX_DESCRIPTION_LENGTH,
  isMultiline: true,
}).default('');
