const MAX_PAGE_SIZE = 200;

export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  limit?: number;
  cursor?: string;
}

export async function fetchAllPages<Item>(
  fetchPage: (request: PageRequest) => Promise<PageOf<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function spansSeveralPages(items: unknown[]): boolean {
  return items.length > MAX_PAGE_SIZE;
}
