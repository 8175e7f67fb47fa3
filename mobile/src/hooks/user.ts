import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { persistedQuery } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { User, UserUpdate } from '../types/api';
import { getCurrentUser, updateCurrentUser } from '../types/api/sdk.gen';

export function useUser(): UseQueryResult<User> {
  return useQuery({ queryKey: queryKeys.user, queryFn: async () => (await getCurrentUser()).data, ...persistedQuery });
}

/** Updates share one scope, so the server receives them in the order in which they were made. */
export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.user,
    scope: { id: 'user' },
    mutationFn: async (body) => (await updateCurrentUser({ body })).data,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.user });
      queryClient.setQueryData(queryKeys.user, user);
    },
  });
}

/** Returns `user` with the pending updates applied. An update that fails drops out again. */
export function useOptimisticUser(user: User): User {
  const pendingUpdates = useMutationState({
    filters: { mutationKey: queryKeys.user, status: 'pending' },
    select: (mutation) => mutation.state.variables as UserUpdate,
  });
  return pendingUpdates.reduce<User>((result, update) => ({ ...result, ...update }), user);
}
