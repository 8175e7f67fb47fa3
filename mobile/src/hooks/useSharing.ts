import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

const mutationKey = ['sharing'];

interface Sharing {
  isPending: boolean;
  /** Another control's file is being prepared or shared. */
  isBlocked: boolean;
  /** Runs `shareFile`, unless a file is already being shared: the system has only one share sheet. */
  startSharing(shareFile: () => Promise<void>): void;
}

export function useIsSharing(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

export function useSharing(onError: (error: Error) => void): Sharing {
  const queryClient = useQueryClient();
  const isSharing = useIsSharing();
  const { isPending, mutate } = useMutation({
    mutationKey,
    mutationFn: (shareFile: () => Promise<void>) => shareFile(),
    onError,
  });

  function startSharing(shareFile: () => Promise<void>): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(shareFile);
    }
  }

  return { isPending, isBlocked: isSharing && !isPending, startSharing };
}
