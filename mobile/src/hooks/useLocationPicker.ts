import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { usePermission } from './usePermission';
import { useToast } from './useToast';
import type { LocationFix, MapRegion } from '../adapters/location';
import { locateDevice } from '../services/deviceLocation';
import type { Position } from '../types/position';
import type { IncidentLocation } from '../utils/reportValues';

const STREET_SPAN_M = 400;
const TOWN_SPAN_M = 4000;
/** Covers Great Britain and Germany. */
const DEFAULT_REGION: MapRegion = { center: { lat: 52, lng: 4.5 }, spanM: 1_500_000 };

interface LocationPicker {
  location: IncidentLocation | null;
  region: MapRegion;
  isLocating: boolean;
  isDenied: boolean;
  movePin(position: Position): void;
  movePinToDevice(): void;
}

function getInitialRegion(location: Position | null, lastDevicePosition: Position | null): MapRegion {
  if (location) {
    return { center: location, spanM: STREET_SPAN_M };
  }
  return lastDevicePosition ? { center: lastDevicePosition, spanM: TOWN_SPAN_M } : DEFAULT_REGION;
}

export function useLocationPicker(initialLocation: IncidentLocation | null): LocationPicker {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError, showFailure } = useToast();
  const permission = usePermission('location');
  const [location, setLocation] = useState(initialLocation);
  const [region, setRegion] = useState(() => getInitialRegion(location, account.alertState.getState().lastPosition));
  const isFollowingDevice = useRef(false);

  function applyFix(fix: LocationFix): void {
    if (isFollowingDevice.current) {
      setLocation({ ...fix, source: 'device' });
      setRegion({ center: fix, spanM: STREET_SPAN_M });
    }
  }

  const locateMutation = useMutation({
    async mutationFn() {
      isFollowingDevice.current = true;
      if ((await permission.requestPermission()) && (await locateDevice(account, applyFix)) === 'unavailable') {
        showFailure(t('reportForm.locationUnavailable'));
      }
    },
    onError: showError,
  });

  function movePin(position: Position): void {
    isFollowingDevice.current = false;
    account.adapters.haptics.playFeedback('selection');
    setLocation({ ...position, source: 'map' });
  }

  return {
    location,
    region,
    isLocating: locateMutation.isPending,
    isDenied: permission.status === 'denied',
    movePin,
    movePinToDevice: locateMutation.mutate,
  };
}
