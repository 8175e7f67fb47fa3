import type { ReportCreate, ReportUpdate, VehicleColour, VehicleType } from '../types/api';
import type { LocalPhoto } from '../types/photo';
import type { Position } from '../types/position';

export interface IncidentLocation extends Position {
  source: 'device' | 'map' | 'photo' | 'report';
  /** Only a device fix can have one. */
  accuracyM?: number | null;
}

/** What the user enters about an incident. */
export interface ReportValues {
  plate: string;
  vehicleType: VehicleType | null;
  vehicleColour: VehicleColour | null;
  description: string;
  photos: LocalPhoto[];
  voiceNoteIds: string[];
  occurredAt: string;
  location: IncidentLocation | null;
  seekWitnesses: boolean;
  shareDescriptionWithMatches: boolean;
}

/** Adds what only the edit of an uploaded report uses. There, `photos` and `voiceNoteIds` hold only new media. */
export interface ReportFormValues extends ReportValues {
  /** The report keeps a plate that was entered on another phone. */
  keepsUnknownPlate: boolean;
  /** The ids of the photos, voice attachments and queued uploads to delete. */
  removedMediaIds: string[];
}

export function createEmptyValues(occurredAt: string): ReportValues {
  return {
    plate: '',
    vehicleType: null,
    vehicleColour: null,
    description: '',
    photos: [],
    voiceNoteIds: [],
    occurredAt,
    location: null,
    seekWitnesses: false,
    shareDescriptionWithMatches: false,
  };
}

/** False while `location` is missing or is the device's default. */
export function isLocationUserDefined(location: IncidentLocation | null): boolean {
  return location !== null && location.source !== 'device';
}

/** `values` must have passed validation. */
export function createReportBody(values: ReportValues): Required<ReportCreate> {
  if (!values.location) {
    throw new Error('values.location is null');
  }
  return {
    occurredAt: values.occurredAt,
    lat: values.location.lat,
    lng: values.location.lng,
    description: values.description.trim(),
    plate: values.plate.trim() || null,
    // `other` matches every vehicle type, so leaving the type out loses no match.
    vehicleType: values.vehicleType ?? 'other',
    vehicleColour: values.vehicleColour,
    seekWitnesses: values.seekWitnesses,
    shareDescriptionWithMatches: values.shareDescriptionWithMatches,
  };
}

/** Holds only the fields in which `values` differs from `initialValues`. */
export function createUpdateBody(initialValues: ReportFormValues, values: ReportFormValues): ReportUpdate {
  const initialBody: Record<string, unknown> = createReportBody(initialValues);
  if (initialValues.keepsUnknownPlate && !values.keepsUnknownPlate) {
    // The unknown plate differs from any new one, and from none.
    delete initialBody.plate;
  }
  const fields = Object.entries(createReportBody(values));
  return Object.fromEntries(fields.filter(([name, value]) => value !== initialBody[name]));
}
