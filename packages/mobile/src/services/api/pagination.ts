// Cursor pagination, shared by every list endpoint.

import type { InfiniteData } from '@reduxjs/toolkit/query';

export type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** Returns the items of every loaded page. */
export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
