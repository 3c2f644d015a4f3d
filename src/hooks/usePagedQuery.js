import { useIsFocused } from '@react-navigation/native';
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
  const isFocused = useIsFocused();

  return useInfiniteQuery({
    queryKey: [name, query],
    queryFn: ({ pageParam }) =>
      listRecords(api, { ...query, cursor: pageParam }),
    // Every pull invalidates the list. A hidden one loads its pages again only when it is shown.
    enabled: isFocused,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: listUniqueItems,
  });
};

export default usePagedQuery;
