import { useQuery } from '@tanstack/react-query';
import { getSiteHistory } from '../api/seriesApi';
import useSession from './useSession';

/** Returns the query of the series that the work order belongs to. For coordinators only. */
const useSiteHistory = (workOrderId, { enabled = true } = {}) => {
  const { api } = useSession();

  return useQuery({
    queryKey: ['siteHistory', workOrderId],
    queryFn: () => getSiteHistory(api, workOrderId),
    enabled,
  });
};

export default useSiteHistory;
