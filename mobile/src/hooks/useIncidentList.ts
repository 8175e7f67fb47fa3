import type { Draft } from '../stores/drafts';
import type { Report } from '../types/api';
import { getPagedItems } from '../utils/pagination';
import { useDrafts } from './drafts';
import { useReportList } from './reports';
import { useAccount } from './useAccount';

interface IncidentList {
  /** The drafts on this phone, then the uploaded reports. */
  incidents: (Draft | Report)[];
  totalCount: number;
  query: ReturnType<typeof useReportList>;
  refreshIncidents(): Promise<unknown>;
}

export function useIncidentList(): IncidentList {
  const { uploadQueue } = useAccount();
  const drafts = useDrafts();
  const query = useReportList();

  // A draft whose changes are still being sent stands for its report.
  const loadedReports = getPagedItems(query.data);
  const reports = loadedReports.filter(({ id }) => !drafts.some(({ reportId }) => reportId === id));
  const unloadedCount = (query.data?.pages[0]?.totalCount ?? 0) - loadedReports.length;
  const incidents = [...drafts, ...reports];

  function refreshIncidents(): Promise<unknown> {
    void uploadQueue.processQueue();
    return query.refetch();
  }

  return { incidents, totalCount: incidents.length + unloadedCount, query, refreshIncidents };
}
