import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from '../components/drafts/DiscardDraftButton';
import { DraftSavedLabel } from '../components/drafts/DraftSavedLabel';
import { ReportFormBody } from '../components/reportForm/ReportFormBody';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useInitialDraft } from '../hooks/drafts';
import type { FormInput } from '../hooks/formInput';
import { useDefaultLocation } from '../hooks/useDefaultLocation';
import { useDraftForm } from '../hooks/useDraftForm';
import { isDraftUntouched } from '../stores/drafts';

export function NewReportScreen({ route }: StaticScreenProps<{ draftId: string; input?: FormInput }>): ReactNode {
  const { draftId, input } = route.params;
  const { t } = useTranslation();
  const draft = useInitialDraft(draftId);
  const { form, hasStorageError, saveReport } = useDraftForm(draft);
  const isLocating = useDefaultLocation(draft, form);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={draft.wasReopened ? t('reportForm.editTitle') : t('reportForm.newTitle')}
        trailing={!hasStorageError && <DraftSavedLabel draftId={draftId} />}
      />
      <FormProvider {...form}>
        <ReportFormBody
          formId={draftId}
          input={input}
          shouldFocusPlate={isDraftUntouched(draft)}
          isLocating={isLocating}
          saveLabel={t('reportForm.save')}
          saveError={hasStorageError ? t('reportForm.storageFull') : undefined}
          onSave={saveReport}
        >
          <DiscardDraftButton draftId={draftId} />
        </ReportFormBody>
      </FormProvider>
    </Screen>
  );
}
