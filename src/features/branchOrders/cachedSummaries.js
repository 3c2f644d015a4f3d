export const ORDERS_QUERY_NAME = 'branchOrders';

/** Returns the newest summary of each work order that any cached list of orders contains. */
export function listCachedSummaries(queryClient) {
  const summaries = queryClient
    .getQueriesData({ queryKey: [ORDERS_QUERY_NAME] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  return [...new Map(summaries.map(summary => [summary.id, summary])).values()];
}
