import { render } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { LevelMeter } from '../../../src/components/voice/LevelMeter';
import { Waveform } from '../../../src/components/voice/Waveform';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

function getFourBars(levels, { isMotionReduced = false } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const { UNSAFE_getByType } = render(<LevelMeter dictation={{ store: createStore(() => ({ levels })) }} />);
  return UNSAFE_getByType(Waveform).props.getBars(4);
}

test('fills from the left', () => {
  expect(getFourBars([0.3, 0.9]).map(({ level }) => level)).toEqual([0.3, 0.9, 0, 0]);
});

test('shows the latest levels once it is full', () => {
  expect(getFourBars([0.1, 0.2, 0.3, 0.4, 0.5]).map(({ level }) => level)).toEqual([0.2, 0.3, 0.4, 0.5]);
});

test('with reduced motion, highlights its bars up to the current level', () => {
  const bars = getFourBars([1, 1, 0.5], { isMotionReduced: true });

  expect(bars.map(({ isDimmed }) => isDimmed)).toEqual([false, false, true, true]);
});
