import { type ReactNode, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsImportingPhotos } from '../../hooks/photos';
import { useReportFormContext } from '../../hooks/reportForm';
import { useAdapters } from '../../hooks/useServices';
import type { ReportFormValues } from '../../utils/reportValues';
import { Button } from '../ui/Button';

interface SaveButtonProps {
  label: string;
  isSubmitting: boolean;
  /** Must not reject. */
  onValid(values: ReportFormValues): Promise<unknown>;
  onInvalid(errors: FieldErrors<ReportFormValues>): void;
}

export function SaveButton({ label, isSubmitting, onValid, onInvalid }: SaveButtonProps): ReactNode {
  const { haptics } = useAdapters();
  const { handleSubmit } = useReportFormContext();
  const isImportingPhotos = useIsImportingPhotos();
  // The second tap of a double tap can arrive before the button has been disabled.
  const isHandlingPress = useRef(false);

  function handleValid(values: ReportFormValues): Promise<unknown> {
    Keyboard.dismiss();
    return onValid(values);
  }

  function handleInvalid(errors: FieldErrors<ReportFormValues>): void {
    haptics.playFeedback('error');
    onInvalid(errors);
  }

  function handlePress(): void {
    if (!isHandlingPress.current) {
      isHandlingPress.current = true;
      void handleSubmit(handleValid, handleInvalid)().finally(() => (isHandlingPress.current = false));
    }
  }

  return <Button label={label} isLoading={isSubmitting || isImportingPhotos} onPress={handlePress} />;
}
