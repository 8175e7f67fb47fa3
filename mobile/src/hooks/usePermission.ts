import { useQuery } from '@tanstack/react-query';

import { useAdapters } from './useServices';
import type { PermissionName, PermissionStatus } from '../adapters/permissions';

interface Permission {
  /** Undefined until it has been read. It is read again on each return from the system settings. */
  status: PermissionStatus | undefined;
  /** Resolves with whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useAdapters();
  const { data: status, refetch } = useQuery({
    queryKey: ['permissions', name],
    queryFn: () => permissions.getStatus(name),
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await permissions.requestPermission(name);
    await refetch();
    return isGranted;
  }

  return { status, requestPermission };
}
