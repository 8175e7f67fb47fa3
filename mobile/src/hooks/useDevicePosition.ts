import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { usePermission } from './usePermission';
import { locateDevice, type LocationOutcome } from '../services/deviceLocation';
import type { Position } from '../types/position';

const POSITION_STALE_TIME_MS = 5 * 60_000;

export type LocationStatus = LocationOutcome | 'undetermined' | 'locating';

interface DevicePosition {
  status: LocationStatus;
  /** Until the first fix arrives, the position that the phone remembers. */
  position: Position | null;
  /** Shows the permission prompt if necessary, and takes a new fix. */
  refreshPosition(): Promise<LocationOutcome>;
}

export function useLastPosition(): Position | null {
  return useStore(useAccount().alertState, (state) => state.lastPosition);
}

/** Takes a fix when the screen gains focus with a stale one. It never shows the permission prompt by itself. */
export function useDevicePosition(): DevicePosition {
  const account = useAccount();
  const lastPosition = useLastPosition();
  const isFocused = useIsFocused();
  const { status: permission, requestPermission } = usePermission('location');
  const {
    data: outcome,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: () => locateDevice(account, () => undefined),
    enabled: isFocused && permission === 'granted',
    staleTime: ({ state }) => (state.data === 'located' ? POSITION_STALE_TIME_MS : 0),
  });

  async function refreshPosition(): Promise<LocationOutcome> {
    if (!(await requestPermission())) {
      return 'denied';
    }
    return (await refetch({ cancelRefetch: false })).data ?? 'unavailable';
  }

  if (permission !== 'granted') {
    return { status: permission ?? 'locating', position: null, refreshPosition };
  }
  const status = isFetching || !outcome ? 'locating' : outcome;
  return { status, position: outcome === 'unavailable' ? null : lastPosition, refreshPosition };
}
