import { StackActions, type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from '../components/drafts/DiscardDraftButton';
import { DraftContent } from '../components/drafts/DraftContent';
import { IncidentActions } from '../components/reports/IncidentActions';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useDraft, useEditDraft, useUploadedReport } from '../hooks/drafts';

/** A saved report that has no case number yet. Report detail replaces it once the report is uploaded. */
export function DraftDetailScreen({ route }: StaticScreenProps<{ draftId: string }>): ReactNode {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const editDraft = useEditDraft();
  const draft = useDraft(draftId);
  const reportId = useUploadedReport(draftId)?.id;

  useEffect(() => {
    if (reportId && isFocused) {
      navigation.dispatch(StackActions.replace('ReportDetail', { reportId }));
    }
  }, [isFocused, navigation, reportId]);

  return (
    <Screen>
      <ScreenHeader title={t('report.title')} />
      {draft && (
        <>
          <ScrollContent>
            <DraftContent draft={draft} />
            <DiscardDraftButton draftId={draftId} />
          </ScrollContent>
          <IncidentActions
            onEdit={() => editDraft(draftId)}
            onExport={() => navigation.navigate('ReportExport', { draftId })}
          />
        </>
      )}
    </Screen>
  );
}
