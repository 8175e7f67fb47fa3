import { calculateFittingSpanM, formatAppealDistanceKm } from '../../src/utils/appealMap';

const CENTER = { lat: 52.52, lng: 13.405 };

function buildCell(northM) {
  return { cellLat: CENTER.lat + northM / 111_195, cellLng: CENTER.lng };
}

test('the map is wide enough for a single distant appeal', () => {
  expect(calculateFittingSpanM([buildCell(4000)], CENTER)).toBeGreaterThan(8000);
});

test('a distant appeal does not widen the map of a busy area', () => {
  const cells = [4000, 100, 200, 300, 400, 500].map(buildCell);

  expect(calculateFittingSpanM(cells, CENTER)).toBe(2000);
});

test('a distance is never shown as zero', () => {
  expect(formatAppealDistanceKm(buildCell(10), CENTER, 'en')).toBe('0.1');
});

test('a German distance has a decimal comma', () => {
  expect(formatAppealDistanceKm(buildCell(2000), CENTER, 'de')).toBe('2,0');
});
