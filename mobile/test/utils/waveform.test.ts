import { normalizeLevels, resampleLevels } from '../../src/utils/waveform';

test('resampling averages the levels of each interval', () => {
  expect(resampleLevels([0, 1, 0.2, 0.4], 2)).toEqual([0.5, 0.3]);
});

test('resampling repeats levels when there are too few', () => {
  expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

test('normalizing stretches the levels over the whole range', () => {
  expect(normalizeLevels([0.5, 0.75, 1])).toEqual([0, 0.5, 1]);
});

test('a recording without levels has a flat waveform', () => {
  expect(normalizeLevels(resampleLevels([], 3))).toEqual([0, 0, 0]);
});
