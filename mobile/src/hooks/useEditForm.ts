import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReportForm, useReportForm } from './reportForm';
import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { createEditValues, saveReportEdit } from '../services/reportEditing';
import type { Report } from '../types/api';
import type { ReportFormValues } from '../utils/reportValues';

interface EditForm {
  form: ReportForm;
  isSaved: boolean;
  error: Error | null;
  /** Reports a failure through `error`. */
  saveChanges(values: ReportFormValues): Promise<void>;
}

/** A form for an uploaded report. Its screen closes once the changes are saved. */
export function useEditForm(report: Report): EditForm {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const [initialValues] = useState(() => createEditValues(account, report));
  const form = useReportForm(initialValues, initialValues.occurredAt);
  const earlierValues = useRef([initialValues]);

  const saveMutation = useMutation({
    mutationFn: (values: ReportFormValues) =>
      saveReportEdit(account, { report, earlierValues: earlierValues.current, values }),
    onError: (_error, values) => earlierValues.current.push(structuredClone(values)),
    onSuccess() {
      void account.uploadQueue.processQueue();
      showSuccess(t('reportForm.changesSaved'));
    },
  });

  // An effect, so that the discard guard has been disabled by the time the screen closes.
  useEffect(() => {
    if (saveMutation.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saveMutation.isSuccess]);

  return {
    form,
    isSaved: saveMutation.isSuccess,
    error: saveMutation.error,
    saveChanges: (values) => saveMutation.mutateAsync(values).catch(() => undefined),
  };
}
