import { format } from 'date-fns/format';

import type { AudioFormat } from '../../adapters/audio';
import type { ExportSource } from '../../types/reportExport';
import { getClockTime } from '../../utils/timestamps';

function getBaseName({ report, occurredAt }: ExportSource): string {
  return `Sightline-${report?.caseNumber ?? format(getClockTime(occurredAt), 'yyyy-MM-dd-HHmm')}`;
}

export function getPdfFileName(source: ExportSource): string {
  return `${getBaseName(source)}.pdf`;
}

export function getPhotoFileName(source: ExportSource, photoIndex: number): string {
  return `${getBaseName(source)}-photo-${photoIndex + 1}.jpg`;
}

export function getWitnessPhotoFileName(source: ExportSource, witnessNumber: number, photoIndex: number): string {
  return `${getBaseName(source)}-witness-${witnessNumber}-photo-${photoIndex + 1}.jpg`;
}

export function getRecordingFileName(source: ExportSource, recordingIndex: number, audioFormat: AudioFormat): string {
  return `${getBaseName(source)}-audio-${recordingIndex + 1}.${audioFormat}`;
}
