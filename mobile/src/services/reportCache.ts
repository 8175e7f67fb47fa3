import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Report, ReportPage } from '../types/api';
import { getPagedItems } from '../utils/pagination';

type ReportList = InfiniteData<ReportPage>;

export function findListedReport(queryClient: QueryClient, reportId: string): Report | undefined {
  return getPagedItems(queryClient.getQueryData<ReportList>(queryKeys.reportList)).find(({ id }) => id === reportId);
}

function updateList(queryClient: QueryClient, updatePage: (page: ReportPage, index: number) => ReportPage): void {
  // The response to a pending request predates the change.
  void queryClient.cancelQueries({ queryKey: queryKeys.reportList });
  queryClient.setQueryData<ReportList>(
    queryKeys.reportList,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.reportList });
}

function insertReport(page: ReportPage, report: Report): ReportPage {
  const items = [report, ...page.items].sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
  return { ...page, items, totalCount: page.totalCount + 1 };
}

/** Shows a created or changed report on every screen at once, even if the connection drops before a refetch. */
export function cacheReport(queryClient: QueryClient, report: Report): void {
  queryClient.setQueryData(queryKeys.getReportKey(report.id), report);
  if (findListedReport(queryClient, report.id)) {
    updateList(queryClient, (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === report.id ? report : item)),
    }));
  } else {
    updateList(queryClient, (page, index) => (index === 0 ? insertReport(page, report) : page));
  }
  invalidateDependents(queryClient);
}

export function evictReport(queryClient: QueryClient, reportId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.getReportKey(reportId) });
  if (findListedReport(queryClient, reportId)) {
    updateList(queryClient, (page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== reportId),
      totalCount: page.totalCount - 1,
    }));
  }
  invalidateDependents(queryClient);
}

function invalidateDependents(queryClient: QueryClient): void {
  const { appeals, contactRequests, matches, notifications } = queryKeys;
  void invalidateQueries(queryClient, [appeals, contactRequests, matches, notifications]);
}
