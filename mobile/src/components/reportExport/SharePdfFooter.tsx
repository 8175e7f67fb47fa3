import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useExportActions } from '../../hooks/reportExport';
import { useSharing } from '../../hooks/useSharing';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/apiError';
import type { ExportOptions, ExportSource } from '../../types/reportExport';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
import { ScreenFooter } from '../ui/ScreenFooter';

export function SharePdfFooter({ source }: { source: ExportSource }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, resetDefaultValues } = useFormContext<ExportOptions>();
  const { dirtyFields } = useFormState({ control });
  const { sharePdf } = useExportActions(source);
  const { showFailure, showError } = useToast();
  const { isPending, isBlocked, startSharing } = useSharing((error) =>
    hasErrorCode(error, 'network') ? showFailure(t('reportExport.offline')) : showError(error),
  );

  const submitForm = handleSubmit((options) => {
    Keyboard.dismiss();
    startSharing(async () => {
      await sharePdf(options);
      resetDefaultValues(options);
    });
  });

  return (
    <ScreenFooter>
      <Button
        icon="share-outline"
        label={t('reportExport.sharePdf')}
        isLoading={isPending}
        isDisabled={isBlocked}
        onPress={submitForm}
      />
      <DiscardGuard
        isEnabled={Boolean(dirtyFields.plate || dirtyFields.landmark || dirtyFields.driverDescription)}
        title={t('reportExport.discardTitle')}
        message={t('reportExport.discardMessage')}
        confirmLabel={t('reportExport.discard')}
      />
    </ScreenFooter>
  );
}
