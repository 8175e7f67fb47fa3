import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReportFormBody } from './ReportFormBody';
import type { FormInput } from '../../hooks/formInput';
import { useEditForm } from '../../hooks/useEditForm';
import { getErrorMessage } from '../../services/apiError';
import type { Report } from '../../types/api';
import { DiscardGuard } from '../ui/DiscardGuard';

interface EditReportFormProps {
  report: Report;
  input: FormInput | undefined;
}

export function EditReportForm({ report, input }: EditReportFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, isSaved, error, saveChanges } = useEditForm(report);
  return (
    <FormProvider {...form}>
      <ReportFormBody
        formId={report.id}
        input={input}
        report={report}
        saveLabel={t('reportForm.saveChanges')}
        saveError={error ? getErrorMessage(error, t) : undefined}
        onSave={saveChanges}
      />
      <UnsavedChangesGuard isSaved={isSaved} />
    </FormProvider>
  );
}

/** A component of its own, so that a change of `isDirty` does not re-render the form. */
function UnsavedChangesGuard({ isSaved }: { isSaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  return (
    <DiscardGuard
      isEnabled={isDirty && !isSaved}
      title={t('reportForm.discardChangesTitle')}
      message={t('reportForm.discardChangesMessage')}
      confirmLabel={t('reportForm.discardChanges')}
    />
  );
}
