import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsImportingPhotos } from '../../hooks/photos';
import { useReportFormContext } from '../../hooks/reportForm';
import { useAdapters } from '../../hooks/useServices';
import type { ReportFormValues } from '../../utils/reportValues';
import { Button } from '../ui/Button';

interface SaveButtonProps {
  label: string;
  /** Must not reject. */
  onValid(values: ReportFormValues): Promise<unknown>;
  onInvalid(errors: FieldErrors<ReportFormValues>): void;
}

/** A press during a photo import submits the form when the import has finished. */
export function SaveButton({ label, onValid, onInvalid }: SaveButtonProps): ReactNode {
  const { haptics } = useAdapters();
  const { handleSubmit } = useReportFormContext();
  const isImportingPhotos = useIsImportingPhotos();
  const [isSaveRequested, setIsSaveRequested] = useState(false);

  function handleValid(values: ReportFormValues): Promise<unknown> {
    Keyboard.dismiss();
    return onValid(values);
  }

  function handleInvalid(errors: FieldErrors<ReportFormValues>): void {
    haptics.playFeedback('error');
    onInvalid(errors);
  }

  const submitForm = useEffectEvent(() => handleSubmit(handleValid, handleInvalid)());
  useEffect(() => {
    if (isSaveRequested && !isImportingPhotos) {
      void submitForm().finally(() => setIsSaveRequested(false));
    }
  }, [isImportingPhotos, isSaveRequested]);

  return <Button label={label} isLoading={isSaveRequested} onPress={() => setIsSaveRequested(true)} />;
}
