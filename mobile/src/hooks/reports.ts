import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { persistedQuery } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { findListedReport } from '../services/reportCache';
import { findPlate } from '../stores/plates';
import type { Report, ReportPage } from '../types/api';
import { getReport, listOwnReports } from '../types/api/sdk.gen';
import { cursorPagination } from '../utils/pagination';
import { useAccount } from './useAccount';

const PAGE_SIZE = 20;

export function useReportList(): UseInfiniteQueryResult<InfiniteData<ReportPage>> {
  return useInfiniteQuery({
    queryKey: queryKeys.reportList,
    queryFn: async ({ pageParam }) => (await listOwnReports({ query: { cursor: pageParam, limit: PAGE_SIZE } })).data,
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
