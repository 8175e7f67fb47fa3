import { toPhoneTimestamp } from './timestamps';
import type { PickedImage } from '../adapters/photos';
import type { Position } from '../types/position';

const DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

export interface PhotoMetadata {
  takenAt: string | null;
  position: Position | null;
}

/** Reads `DateTimeOriginal`, because `DateTime` is the time of the last edit. */
function readTakenAt({ DateTimeOriginal, OffsetTimeOriginal }: PickedImage['exif']): string | null {
  if (typeof DateTimeOriginal !== 'string' || !DATE_TIME_PATTERN.test(DateTimeOriginal)) {
    return null;
  }
  const offset = OFFSET_PATTERN.exec(String(OffsetTimeOriginal))?.[0] ?? '';
  const timestamp = DateTimeOriginal.replace(DATE_TIME_PATTERN, '$1-$2-$3T$4') + offset;
  if (Number.isNaN(Date.parse(timestamp))) {
    return null;
  }
  return offset ? timestamp : toPhoneTimestamp(timestamp);
}

function readPosition({
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
}: PickedImage['exif']): Position | null {
  if (typeof GPSLatitude !== 'number' || typeof GPSLongitude !== 'number') {
    return null;
  }
  // Android redacts a position to 0,0 or to NaN, which is in no range.
  const isInRange = GPSLatitude <= 90 && GPSLongitude <= 180;
  if (!isInRange || (GPSLatitude === 0 && GPSLongitude === 0)) {
    return null;
  }
  return {
    lat: GPSLatitudeRef === 'S' ? -GPSLatitude : GPSLatitude,
    lng: GPSLongitudeRef === 'W' ? -GPSLongitude : GPSLongitude,
  };
}

export function readPhotoMetadata(exif: PickedImage['exif']): PhotoMetadata {
  return { takenAt: readTakenAt(exif), position: readPosition(exif) };
}
