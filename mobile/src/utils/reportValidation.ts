import { normalizePlate } from './plates';
import type { ReportValues } from './reportValues';
import { countCharacters } from './text';

export const MAX_PHOTOS_PER_REPORT = 6;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_INCIDENT_AGE_MS = 90 * 86_400_000;
const MIN_DESCRIPTION_LENGTH = 10;

/** The translation key of a validation message. */
type MessageKey =
  | 'errors.invalid_plate'
  | 'errors.invalid_position'
  | 'errors.time_in_future'
  | 'errors.time_too_old'
  | 'reportForm.descriptionTooLong'
  | 'reportForm.descriptionTooShort';

function validatePlate(plate: string): MessageKey | null {
  return plate.trim() !== '' && normalizePlate(plate) === null ? 'errors.invalid_plate' : null;
}

function validateDescription(description: string): MessageKey | null {
  const length = countCharacters(description);
  if (length < MIN_DESCRIPTION_LENGTH) {
    return 'reportForm.descriptionTooShort';
  }
  return length > MAX_DESCRIPTION_LENGTH ? 'reportForm.descriptionTooLong' : null;
}

export function validateOccurredAt(occurredAt: string): MessageKey | null {
  const ageMs = Date.now() - Date.parse(occurredAt);
  if (ageMs < 0) {
    return 'errors.time_in_future';
  }
  return ageMs > MAX_INCIDENT_AGE_MS ? 'errors.time_too_old' : null;
}

function validateLocation(location: ReportValues['location']): MessageKey | null {
  return !location || (location.lat === 0 && location.lng === 0) ? 'errors.invalid_position' : null;
}

/** Lists the fields that break the server's rules. `storedOccurredAt`, an uploaded report's time, is valid at any age. */
export function validateReport(
  values: ReportValues,
  storedOccurredAt?: string,
): { field: string; messageKey: MessageKey }[] {
  const messageKeys = {
    plate: validatePlate(values.plate),
    description: validateDescription(values.description),
    occurredAt: values.occurredAt === storedOccurredAt ? null : validateOccurredAt(values.occurredAt),
    location: validateLocation(values.location),
  };
  return Object.entries(messageKeys).flatMap(([field, messageKey]) => (messageKey ? [{ field, messageKey }] : []));
}
