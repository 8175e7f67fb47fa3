/** Returns `count` levels, each the mean of its interval of `levels` to two decimals. Without `levels`, all are 0. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const interval = levels.slice(
      Math.floor((index * levels.length) / count),
      Math.ceil(((index + 1) * levels.length) / count),
    );
    const mean = interval.reduce((sum, level) => sum + level / interval.length, 0);
    return Number(mean.toFixed(2));
  });
}

/** Maps the lowest of `levels` to 0 and the highest to 1, so that speech stands out from steady traffic noise. */
export function normalizeLevels(levels: readonly number[]): number[] {
  const minLevel = Math.min(...levels);
  const range = Math.max(...levels) - minLevel;
  return levels.map((level) => (range > 0 ? (level - minLevel) / range : 0));
}
