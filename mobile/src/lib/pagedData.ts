import type { Page } from '@crewfolk/contract/route';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** `key` is set where one `id` can appear twice, as a person can in a crew's sections. */
export interface ListItem {
  id: string;
  key?: string;
}

export interface PagedData<PageType extends Page<unknown>> {
  items: PageType['items'];
  firstPage: PageType | undefined;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Page<Item>>>;

export const getItemKey = (item: ListItem): string => item.key ?? item.id;

export function flattenPages<PageType extends Page<ListItem>>({
  pages,
}: InfiniteData<PageType>): PagedData<PageType> {
  // An item that moves between two page loads can appear on both.
  const itemsByKey = new Map(pages.flatMap((page) => page.items).map((item) => [getItemKey(item), item]));
  return { items: [...itemsByKey.values()], firstPage: pages[0] };
}

/** Applies `update`, which must not add items, to the items of all pages as one list. */
export function updatePagedItems<Item>(
  data: InfiniteData<Page<Item>>,
  update: (items: Item[]) => Item[],
): InfiniteData<Page<Item>> {
  const items = update(data.pages.flatMap((page) => page.items));
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: items.splice(0, page.items.length) })),
  };
}

export function selectFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
