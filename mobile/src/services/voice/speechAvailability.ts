import type { SpeechAvailability } from '../../adapters/audio';
import type { DeviceAdapters } from '../../adapters/deviceAdapters';
import { resolveWithin } from '../../utils/promises';

/** A recording starts only after this query, which can hang on Android. */
const AVAILABILITY_TIMEOUT_MS = 2000;

export type TranscriptionAvailability = SpeechAvailability | 'recognizer_failed';

/** The phone's first language, also if the app is not translated into it. */
export function getSpeechLanguageTag({ locale }: DeviceAdapters): string {
  return locale.languageTags[0] ?? 'en-GB';
}

export function getTranscriptionAvailability(adapters: DeviceAdapters): Promise<TranscriptionAvailability> {
  const availability = adapters.speechRecognizer
    .getAvailability(getSpeechLanguageTag(adapters))
    .catch(() => 'recognizer_failed' as const);
  return resolveWithin(availability, AVAILABILITY_TIMEOUT_MS, 'recognizer_failed');
}
