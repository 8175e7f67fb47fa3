import type { PhotoMetadata } from './exif';
import { calculateDistanceM } from './geo';
import { validateOccurredAt } from './reportValidation';
import type { ReportValues } from './reportValues';

const MIN_TIME_DIFFERENCE_MS = 2 * 60_000;
const MIN_DISTANCE_M = 50;

type TimeAndLocation = Pick<ReportValues, 'occurredAt' | 'location'>;

function selectDifferences(
  { takenAt, position }: PhotoMetadata,
  { occurredAt, location }: TimeAndLocation,
): PhotoMetadata {
  const isTimeDifferent =
    takenAt !== null &&
    !validateOccurredAt(takenAt) &&
    Math.abs(Date.parse(takenAt) - Date.parse(occurredAt)) >= MIN_TIME_DIFFERENCE_MS;
  const isPositionDifferent =
    position !== null && (!location || calculateDistanceM(position, location) >= MIN_DISTANCE_M);
  return { takenAt: isTimeDifferent ? takenAt : null, position: isPositionDifferent ? position : null };
}

/** Returns the time and the position in which the first differing photo differs from `values`, or null. */
export function findPhotoSuggestion(photos: readonly PhotoMetadata[], values: TimeAndLocation): PhotoMetadata | null {
  return (
    photos.map((photo) => selectDifferences(photo, values)).find(({ takenAt, position }) => takenAt ?? position) ?? null
  );
}
