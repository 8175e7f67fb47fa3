import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { persistedQuery } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { findListedReport } from '../services/reportCache';
import { findPlate } from '../stores/plates';
import type { Report, ReportPage } from '../types/api';
import { getReport, listOwnReports } from '../types/api/sdk.gen';
import { createPageLoader, cursorPagination } from '../utils/pagination';

export function useReportList(): UseInfiniteQueryResult<InfiniteData<ReportPage>> {
  return useInfiniteQuery({
    queryKey: queryKeys.reportList,
    queryFn: createPageLoader((request) => listOwnReports(request)),
    ...cursorPagination,
    ...persistedQuery,
  });
}

export function useReport(reportId: string): UseQueryResult<Report> {
  const { queryClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.getReportKey(reportId),
    queryFn: async () => (await getReport({ path: { id: reportId } })).data,
    initialData: () => findListedReport(queryClient, reportId),
    ...persistedQuery,
  });
}

/** Returns null if `report` has no plate, or if this phone does not know it. */
export function useReportPlate(report: Report): string | null {
  return useStore(useAccount().plates, (plates) => findPlate(plates, report));
}
