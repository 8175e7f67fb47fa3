import vectors from '../../../test-vectors/plates.json';
import { normalizePlate } from '../../src/utils/plates';

test.each(vectors.normalised)('normalizes $input to $expected', ({ input, expected }) => {
  expect(normalizePlate(input)).toBe(expected);
});

test.each(vectors.invalid)('refuses %j', (input) => {
  expect(normalizePlate(input)).toBeNull();
});

test('spells a decomposed umlaut like a composed one', () => {
  expect(normalizePlate('BO\u0308-A 1')).toBe('BOEA1');
});

test('ignores invisible characters from a paste', () => {
  expect(normalizePlate('\u200EB\u00ADAB\u00A0123\u200B')).toBe('BAB123');
});
