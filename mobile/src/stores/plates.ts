import type { Report } from '../types/api';

/** A report's raw plate. The server holds only its hash, so this is the only copy. */
export interface StoredPlate {
  /** The report's id. */
  id: string;
  plate: string;
  /** The report's `plateVersion` when `plate` was sent. */
  plateVersion: number;
}

/** Returns null if `report` has no plate, or if its current plate was entered on another phone. */
export function findPlate(plates: Record<string, StoredPlate>, report: Report): string | null {
  const storedPlate = plates[report.id];
  return report.hasPlate && storedPlate?.plateVersion === report.plateVersion ? storedPlate.plate : null;
}
