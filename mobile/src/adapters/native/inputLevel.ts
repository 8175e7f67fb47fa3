export const LEVEL_INTERVAL_MS = 100;

/** Maps `value` from `range` to a level from 0 to 1. */
export function normalizeLevel(value: number, range: { min: number; max: number }): number {
  return Math.min(1, Math.max(0, (value - range.min) / (range.max - range.min)));
}
