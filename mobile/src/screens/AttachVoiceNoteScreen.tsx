import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/ui/CardList';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Section } from '../components/ui/Section';
import { SectionFallback } from '../components/ui/SectionFallback';
import { AttachTargetCard } from '../components/voice/AttachTargetCard';
import { useAttachVoiceNoteToDraft, useStartReport } from '../hooks/drafts';
import { useAttachVoiceNote } from '../hooks/mediaUploads';
import { useReportList } from '../hooks/reports';
import { useToast } from '../hooks/useToast';
import { type AttachTarget, useAttachTargets } from '../hooks/voiceAttaching';
import { useVoiceNote } from '../hooks/voiceNotes';
import { getPagedItems } from '../utils/pagination';
import { describeVoiceUpload } from '../utils/voiceUploadNotice';

export function AttachVoiceNoteScreen({ route }: StaticScreenProps<{ noteId: string }>): ReactNode {
  const { noteId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const note = useVoiceNote(noteId);
  const reportList = useReportList();
  const targets = useAttachTargets(noteId, getPagedItems(reportList.data));
  const startReport = useStartReport('replace');
  const attachToReport = useAttachVoiceNote();
  const attachToDraft = useAttachVoiceNoteToDraft();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A draft that finishes uploading leaves the list, which closes its confirmation.
  const selectedTarget = targets.find(({ id }) => id === selectedId);

  async function attachNote({ id, caseNumber }: AttachTarget): Promise<void> {
    if (caseNumber) {
      await attachToReport(id, noteId);
      navigation.dispatch(StackActions.replace('ReportDetail', { reportId: id }));
    } else {
      await attachToDraft(id, noteId);
      navigation.goBack();
    }
    showSuccess(t('voiceNotes.attached'));
  }

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon="add"
          title={t('voiceNotes.newReport')}
          subtitle={t('voiceNotes.newReportHint')}
          onPress={() =>
            note && startReport({ occurredAt: note.createdAt, description: note.transcript, voiceNoteIds: [noteId] })
          }
        />
      </RowGroup>
      {(targets.length > 0 || !reportList.data) && (
        <Section label={t('voiceNotes.existingReports')}>
          {!reportList.data && <SectionFallback query={reportList} />}
        </Section>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('voiceNotes.chooseReport')} />
      <CardList
        items={targets}
        query={reportList}
        header={header}
        fallback={null}
        renderItem={(target) => <AttachTargetCard target={target} onPress={() => setSelectedId(target.id)} />}
      />
      {selectedTarget && note && (
        <ConfirmSheet
          title={
            selectedTarget.caseNumber
              ? t('voiceNotes.attachToReportTitle', { caseNumber: selectedTarget.caseNumber })
              : t('voiceNotes.attachToDraftTitle')
          }
          message={describeVoiceUpload([note], t)}
          confirmLabel={t('voiceNotes.attachNote')}
          onConfirm={() => attachNote(selectedTarget)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
