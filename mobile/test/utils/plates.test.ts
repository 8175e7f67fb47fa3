import vectors from '../../../test-vectors/plates.json';
import { normalisePlate } from '../../src/utils/plates';

test.each(vectors.normalised)('normalises $input to $expected', ({ input, expected }) => {
  expect(normalisePlate(input)).toBe(expected);
});

test.each(vectors.invalid)('refuses %j', (input) => {
  expect(normalisePlate(input)).toBeNull();
});

test('spells a decomposed umlaut like a composed one', () => {
  expect(normalisePlate('BO\u0308-A 1')).toBe('BOEA1');
});

test('ignores invisible characters from a paste', () => {
  expect(normalisePlate('\u200EB\u00ADAB\u00A0123\u200B')).toBe('BAB123');
});
