import type { ReactNode } from 'react';

import { ExportForm } from './ExportForm';
import { UploadedReportExport } from './UploadedReportExport';
import { useDraft, useUploadedReport } from '../../hooks/drafts';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import { createDraftSource } from '../../utils/exportSource';

/** Continues with the uploaded report if the connection returns meanwhile. */
export function DraftExport({ draftId }: { draftId: string }): ReactNode {
  const draft = useDraft(draftId);
  const report = useUploadedReport(draftId);
  const voiceNotes = useVoiceNotes();
  if (report) {
    return <UploadedReportExport reportId={report.id} />;
  }
  return draft && <ExportForm source={createDraftSource(draft, voiceNotes)} />;
}
