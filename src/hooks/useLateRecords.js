import { useQuery } from '@tanstack/react-query';
import { listLateRecords } from '../api/lateRecordsApi';
import useSession from './useSession';

/** Queries all open late field records of a work order. Only a coordinator may. */
const useLateRecords = workOrderId => {
  const { api } = useSession();
  return useQuery({
    queryKey: ['lateRecords', workOrderId],
    queryFn: () => listLateRecords(api, workOrderId),
  });
};

export default useLateRecords;
