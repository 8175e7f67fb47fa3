import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SEARCH_RADIUS_KM, useAppealList } from './appeals';
import { type LocationStatus, useDevicePosition, useLastPosition } from './useDevicePosition';
import { useToast } from './useToast';
import type { MapRegion } from '../adapters/location';
import type { Appeal } from '../types/api';
import type { Position } from '../types/position';
import { calculateFittingSpanM, listAppealsInCell } from '../utils/appealMap';
import { getAppealDistanceM } from '../utils/appealSearch';

/** Central Europe, for a phone whose position has never been known. */
const OVERVIEW_REGION: MapRegion = { center: { lat: 51, lng: 6 }, spanM: 1_500_000 };

export interface AppealSearch {
  query: UseInfiniteQueryResult<Appeal[]>;
  /** The loaded appeals within the search radius, newest first. */
  appeals: Appeal[];
  selectedCellId: string | null;
  /** The appeals of the selected map cell; empty without a selection. */
  selectedAppeals: Appeal[];
  /** Where the search center comes from; null while there is none. */
  source: 'device' | 'map' | null;
  locationStatus: LocationStatus;
  devicePosition: Position | null;
  region: MapRegion;
  canSearchMapCenter: boolean;
  selectCell(cellId: string | null): void;
  setMapCenter(center: Position): void;
  searchMapCenter(): void;
  searchDevicePosition(): Promise<void>;
}

/** The search and the map follow the device until the user moves the map. */
export function useAppealSearch(): AppealSearch {
  const { t } = useTranslation();
  const { showFailure } = useToast();
  const { status: locationStatus, position: devicePosition, refreshPosition } = useDevicePosition();
  const lastPosition = useLastPosition();
  // Keeping the `region` that the user panned away from stops a late fix or page from moving the map back.
  const [pan, setPan] = useState<{ region: MapRegion; center: Position } | null>(null);
  const [searchedCenter, setSearchedCenter] = useState<Position | null>(null);
  const [selectedCellId, selectCell] = useState<string | null>(null);

  const center = searchedCenter ?? devicePosition;
  const query = useAppealList(center);
  const appeals = useMemo(
    () => query.data?.filter((appeal) => center && getAppealDistanceM(appeal, center) <= SEARCH_RADIUS_KM * 1000) ?? [],
    [center, query.data],
  );

  const spanM = lastPosition && !pan ? calculateFittingSpanM(appeals, lastPosition) : null;
  const fittedRegion = useMemo(
    () => (lastPosition && spanM ? { center: lastPosition, spanM } : OVERVIEW_REGION),
    [lastPosition, spanM],
  );
  const region = pan?.region ?? fittedRegion;

  function searchMapCenter(): void {
    const mapCenter = pan?.center ?? region.center;
    setPan({ region, center: mapCenter });
    setSearchedCenter(mapCenter);
    selectCell(null);
  }

  function followDevice(): void {
    setPan(null);
    setSearchedCenter(null);
    selectCell(null);
  }

  async function searchDevicePosition(): Promise<void> {
    if (devicePosition) {
      followDevice();
    }
    const outcome = await refreshPosition();
    if (outcome !== 'located') {
      showFailure(t(`appeals.location.${outcome}Toast`));
    } else if (!devicePosition) {
      followDevice();
    }
  }

  return {
    query,
    appeals,
    selectedCellId,
    selectedAppeals: selectedCellId ? listAppealsInCell(appeals, selectedCellId) : [],
    source: center && (searchedCenter ? 'map' : 'device'),
    locationStatus,
    devicePosition,
    region,
    canSearchMapCenter: pan ? pan.center !== searchedCenter : center === null && lastPosition !== null,
    selectCell,
    setMapCenter: (mapCenter) => setPan({ region, center: mapCenter }),
    searchMapCenter,
    searchDevicePosition,
  };
}
