import { useDrafts } from './drafts';
import { useReportList } from './reports';
import { useAccount } from './useAccount';
import type { Draft } from '../stores/drafts';
import type { Report } from '../types/api';
import { getPagedItems } from '../utils/pagination';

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

  // Until a draft's upload is confirmed, it is listed instead of the report that it has created.
  const loadedReports = getPagedItems(query.data);
  const reports = loadedReports.filter(({ idempotencyKey }) => !drafts.some(({ id }) => id === idempotencyKey));
  const unloadedCount = (query.data?.pages[0]?.totalCount ?? 0) - loadedReports.length;
  const incidents = [...drafts, ...reports];

  function refreshIncidents(): Promise<unknown> {
    void uploadQueue.processQueue();
    return query.refetch();
  }

  return { incidents, totalCount: incidents.length + unloadedCount, query, refreshIncidents };
}
