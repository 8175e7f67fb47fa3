import type { AccountData } from './account';
import type { Report } from '../types/api';

/** Stores the raw `plate` of the request that `report` is the response to. */
export function savePlate({ plates }: AccountData, report: Report, plate: string | null): Promise<void> {
  return plate
    ? plates.saveRecord({ id: report.id, plate, plateVersion: report.plateVersion })
    : plates.deleteRecord(report.id);
}
