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

/** Holds only the fields that the user has changed, so a change from another phone is not overwritten. */
export function createUpdateBody(earlierValues: readonly ReportFormValues[], values: ReportFormValues): ReportUpdate {
  const earlierBodies = earlierValues.map(selectKnownFields);
  const changedFields = Object.entries(selectKnownFields(values)).filter(([name, value]) =>
    earlierBodies.some((body) => body[name] !== value),
  );
  return Object.fromEntries(changedFields);
}

function selectKnownFields(values: ReportFormValues): Record<string, unknown> {
  const { plate, ...fields } = createReportBody(values);
  return values.keepsUnknownPlate ? fields : { ...fields, plate };
}
