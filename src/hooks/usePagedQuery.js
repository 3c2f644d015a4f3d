import { useInfiniteQuery } from '@tanstack/react-query';
import useSession from './useSession';

/** A record whose sort value changes between two requests can be on both pages. */
function listUniqueItems({ pages }) {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/**
 * Queries a keyset-paged list. The result's `data` is the items of all loaded pages.
 *
 * @param {string} name The first element of the query key.
 * @param {(api: object, query: object) => Promise<{ items: object[], nextCursor: string | null }>} listRecords
 */
const usePagedQuery = (name, listRecords, query = {}) => {
  const { api } = useSession();

  return useInfiniteQuery({
    queryKey: [name, query],
    queryFn: ({ pageParam }) =>
      listRecords(api, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: listUniqueItems,
  });
};

export default usePagedQuery;
