import { clampTransform, zoomAround } from '../../src/utils/zoom';

const frame = { width: 400, height: 600 };
const photo = { width: 2000, height: 1000 };
const identity = { scale: 1, x: 0, y: 0 };

test('zooming keeps the focused point in position', () => {
  expect(zoomAround(identity, 3, { x: 300, y: 300 }, frame)).toEqual({ scale: 3, x: -200, y: 0 });
});

test.each([
  [0.2, 1],
  [50, 8],
])('limits the factor %d to the scale %d', (factor, expectedScale) => {
  expect(zoomAround(identity, factor, { x: 200, y: 300 }, frame).scale).toBe(expectedScale);
});

test('a photo moves only as far as it overflows the frame', () => {
  expect(clampTransform({ scale: 2, x: 500, y: 500 }, photo, frame)).toEqual({ scale: 2, x: 200, y: 0 });
});
