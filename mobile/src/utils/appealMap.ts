import { getAppealDistanceM } from './appealSearch';
import type { Appeal } from '../types/api';
import type { Position } from '../types/position';

const MIN_SPAN_M = 2000;
const DEFAULT_SPAN_M = 4000;
const FITTED_APPEAL_COUNT = 5;
/** A diameter, and room for a marker at its edge. */
const SPAN_PER_DISTANCE = 2.4;

type AppealCell = Pick<Appeal, 'cellLat' | 'cellLng'>;

interface CellCount {
  id: string;
  center: Position;
  count: number;
}

export function getCellId({ cellLat, cellLng }: AppealCell): string {
  return `${cellLat},${cellLng}`;
}

export function listAppealsInCell(appeals: readonly Appeal[], cellId: string): Appeal[] {
  return appeals.filter((appeal) => getCellId(appeal) === cellId);
}

export function countAppealsByCell(appeals: readonly AppealCell[]): CellCount[] {
  const cells = new Map<string, CellCount>();
  for (const appeal of appeals) {
    const id = getCellId(appeal);
    const count = (cells.get(id)?.count ?? 0) + 1;
    cells.set(id, { id, center: { lat: appeal.cellLat, lng: appeal.cellLng }, count });
  }
  return [...cells.values()];
}

/** Returns the width of a map around `center` that shows the nearest few of `appeals`. */
export function calculateFittingSpanM(appeals: readonly AppealCell[], center: Position): number {
  if (appeals.length === 0) {
    return DEFAULT_SPAN_M;
  }
  const distancesM = appeals.map((appeal) => getAppealDistanceM(appeal, center)).sort((a, b) => a - b);
  return Math.max(MIN_SPAN_M, SPAN_PER_DISTANCE * Math.max(...distancesM.slice(0, FITTED_APPEAL_COUNT)));
}

/** Formats with one decimal, and never as zero: a cell's center is no more precise than 0.1 km. */
export function formatAppealDistanceKm(appeal: AppealCell, position: Position, language: string): string {
  const distanceKm = Math.max(0.1, getAppealDistanceM(appeal, position) / 1000);
  return distanceKm.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
