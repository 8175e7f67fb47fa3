import type { ImageSize } from '../adapters/photos';

const MAX_SCALE = 8;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the photo's center from the frame's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** Multiplies the scale by `factor` within its limits, keeping the frame coordinate `focus` fixed. */
export function zoomAround(transform: ZoomTransform, factor: number, focus: Point, frame: ImageSize): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { scale, x: focusX + (transform.x - focusX) * ratio, y: focusY + (transform.y - focusY) * ratio };
}

/** Limits the translation, so that no edge of `photo` moves further into `frame` than it must. */
export function clampTransform({ scale, x, y }: ZoomTransform, photo: ImageSize, frame: ImageSize): ZoomTransform {
  'worklet';
  const displayScale = Math.min(frame.width / photo.width, frame.height / photo.height) * scale;
  const maxX = Math.max(0, photo.width * displayScale - frame.width) / 2;
  const maxY = Math.max(0, photo.height * displayScale - frame.height) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
