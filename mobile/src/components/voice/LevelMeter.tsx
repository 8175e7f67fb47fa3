import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Waveform, type WaveformBar } from './Waveform';
import type { Dictation } from '../../services/voice/dictation';

const GAUGE_BAR_LEVEL = 0.35;

/** The latest levels, which scroll to the left once they fill the width. */
function getScrollingBars(levels: readonly number[], barCount: number): WaveformBar[] {
  const recentLevels = levels.slice(-barCount);
  return Array.from({ length: barCount }, (_, index) => ({
    level: recentLevels[index] ?? 0,
    isDimmed: index >= recentLevels.length,
  }));
}

/** Bars of a fixed height, which are highlighted up to the current level. */
function getGaugeBars(levels: readonly number[], barCount: number): WaveformBar[] {
  const highlightedCount = (levels.at(-1) ?? 0) * barCount;
  return Array.from({ length: barCount }, (_, index) => ({
    level: GAUGE_BAR_LEVEL,
    isDimmed: index >= highlightedCount,
  }));
}

export function LevelMeter({ dictation }: { dictation: Dictation }): ReactNode {
  const levels = useStore(dictation.store, (state) => state.levels);
  const getBars = useReducedMotion() ? getGaugeBars : getScrollingBars;
  return <Waveform height={60} getBars={(barCount) => getBars(levels, barCount)} />;
}
