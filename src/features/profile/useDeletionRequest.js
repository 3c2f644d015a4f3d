import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createDeletionRequest,
  listDeletionRequests,
} from '../../api/deletionRequestsApi';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';

/**
 * Returns the user's deletion `request`, if one is known, and a function that creates it. Creating
 * it twice is harmless, so no screen waits for the query.
 */
const useDeletionRequest = () => {
  const { api } = useSession();
  const user = useUser();
  const queryClient = useQueryClient();
  const queryKey = ['ownDeletionRequest'];
  const { data: request } = useQuery({
    queryKey,
    queryFn: async () => {
      const { items } = await listDeletionRequests(api, { userId: user.id });
      return items[0] ?? null;
    },
  });

  const createRequest = async () => {
    queryClient.setQueryData(queryKey, await createDeletionRequest(api));
  };
  return { request, createRequest };
};

export default useDeletionRequest;
