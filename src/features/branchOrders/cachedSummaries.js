import { sortByTime } from '../../utils/dates';

export const ORDERS_QUERY_NAME = 'branchOrders';

/** Returns the newest summary of each work order that any cached list of orders contains. */
export function listCachedSummaries(queryClient) {
  const summaries = queryClient
    .getQueriesData({ queryKey: [ORDERS_QUERY_NAME] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items);
  const summariesById = new Map(
    sortByTime(summaries, 'updatedAt').map(summary => [summary.id, summary]),
  );
  return [...summariesById.values()];
}
