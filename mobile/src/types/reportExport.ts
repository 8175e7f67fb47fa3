import type { ContactRequest, Match, Photo, ReceivedOffer, Report, VoiceAttachment } from './api';
import type { LocalPhoto } from './photo';
import type { ReporterDetails } from '../stores/reporterDetails';
import type { VoiceNote } from '../stores/voiceNotes';

type Incident = Pick<
  Report,
  'occurredAt' | 'createdAt' | 'lat' | 'lng' | 'description' | 'vehicleType' | 'vehicleColour' | 'hasPlate'
>;

/** An uploaded report or a pending draft, with the media that is still waiting on the phone. */
export interface ExportSource extends Incident {
  /** Null for a pending draft. */
  report: Report | null;
  /** Null if there is no plate, or if it was entered on another phone. */
  plate: string | null;
  photos: (Photo | LocalPhoto)[];
  recordings: (VoiceAttachment | VoiceNote)[];
}

/** What the user types for the document. An empty value prints as a line to fill in. */
export interface ExportFields extends ReporterDetails {
  plate: string;
  landmark: string;
  driverDescription: string;
}

export type ExportSection = 'photos' | 'transcripts' | 'statements' | 'matches' | 'contacts' | 'verificationLink';

export interface ExportOptions extends ExportFields {
  sections: Record<ExportSection, boolean>;
}

/** An image is a data URI, because the print engine of iOS cannot load a file. */
export interface PhotoExhibit {
  photo: Photo | LocalPhoto;
  imageUri: string;
}

export interface WitnessStatement extends ReceivedOffer {
  imageUris: string[];
}

/** Everything that the PDF shows. A section that is null is left out. */
export interface ReportDocument {
  source: ExportSource;
  fields: ExportFields;
  exportedAt: string;
  exhibits: PhotoExhibit[] | null;
  recordings: ExportSource['recordings'] | null;
  statements: WitnessStatement[] | null;
  matches: Match[] | null;
  contacts: ContactRequest[] | null;
  verificationUrl: string | null;
}
