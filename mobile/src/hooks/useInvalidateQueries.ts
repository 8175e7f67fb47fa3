import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches, in the background, every query under each of its keys. */
export function useInvalidateQueries(): (...keys: QueryKey[]) => void {
  const queryClient = useQueryClient();
  return (...keys) => keys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}
