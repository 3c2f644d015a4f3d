const DEFAULT_PAGE_SIZE = 50;

/** Returns the page of the sorted `records` that follows the record whose id is the cursor. */
export function buildPage(records, query) {
  const startIndex =
    records.findIndex(record => record.id === query.get('cursor')) + 1;
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const items = records.slice(startIndex, endIndex);
  return {
    items,
    nextCursor: endIndex < records.length ? items.at(-1).id : null,
  };
}
