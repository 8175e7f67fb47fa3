import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { persistPhoto } from './photos';
import { cacheReport } from './reportCache';
import { savePlate } from './reportPlates';
import { deleteUploadedMedia, discardUpload, enqueueMedia, listReportUploads } from './uploads/mediaUploads';
import { findPlate } from '../stores/plates';
import type { Report } from '../types/api';
import { updateReport } from '../types/api/sdk.gen';
import { createUpdateBody, type ReportFormValues } from '../utils/reportValues';

export function createEditValues(account: AccountData, report: Report): ReportFormValues {
  const plate = findPlate(account.plates.getState(), report);
  return {
    plate: plate ?? '',
    keepsUnknownPlate: report.hasPlate && plate === null,
    vehicleType: report.vehicleType,
    vehicleColour: report.vehicleColour,
    description: report.description,
    photos: [],
    voiceNoteIds: [],
    removedMediaIds: [],
    occurredAt: report.occurredAt,
    location: { lat: report.lat, lng: report.lng, source: 'report' },
    seekWitnesses: report.seekWitnesses,
    shareDescriptionWithMatches: report.shareDescriptionWithMatches,
  };
}

interface ReportEdit {
  report: Report;
  /** The values that the form was opened with, then those of each failed save, whose request may have arrived. */
  earlierValues: readonly ReportFormValues[];
  values: ReportFormValues;
}

async function sendChangedFields(account: AccountData, { report, earlierValues, values }: ReportEdit): Promise<Report> {
  const body = createUpdateBody(earlierValues, values);
  if (Object.keys(body).length === 0) {
    return report;
  }
  const { data } = await updateReport({ path: { id: report.id }, body, ...getAuthOptions(account) });
  if (body.plate !== undefined) {
    await savePlate(account, data, body.plate);
  }
  return data;
}

/** Sends changes and deletions at once, and queues new media. Safe to repeat after a failed request. */
export async function saveReportEdit(account: AccountData, edit: ReportEdit): Promise<void> {
  const { photos, voiceNoteIds, removedMediaIds } = edit.values;
  let report = await sendChangedFields(account, edit);
  try {
    report = await deleteUploadedMedia(account, report, removedMediaIds);
  } finally {
    cacheReport(account.queryClient, report);
  }
  const removedUploads = listReportUploads(account, report.id).filter(({ id }) => removedMediaIds.includes(id));
  await Promise.all(removedUploads.map((upload) => discardUpload(account, upload)));
  const persistedPhotos = await Promise.all(photos.map((photo) => persistPhoto(account, photo)));
  await enqueueMedia(account, report.id, { photos: persistedPhotos, voiceNoteIds });
}
