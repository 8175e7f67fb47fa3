import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppealResponseProps } from './AppealResponse';
import { useIsImportingPhotos } from '../../hooks/photos';
import { getErrorMessage } from '../../services/apiError';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { ScreenFooter } from '../ui/ScreenFooter';

export function AppealFooter({ appeal, form, offerId }: AppealResponseProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isImportingPhotos = useIsImportingPhotos();
  const { isUploading, removePhoto, unsentPhotos, uploadPhotos } = form.photos;

  if (appeal.isOwn) {
    return (
      <ScreenFooter>
        <Button
          icon="document-text-outline"
          label={t('appeals.openReport')}
          onPress={() => navigation.navigate('ReportDetail', { reportId: appeal.id }, { pop: true })}
        />
      </ScreenFooter>
    );
  }
  if (!offerId) {
    return (
      <ScreenFooter>
        {form.sendError && <FieldError message={getErrorMessage(form.sendError, t)} />}
        <Button
          label={t('offers.form.send')}
          isLoading={form.isSending}
          isDisabled={isImportingPhotos}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    );
  }
  if (unsentPhotos.length === 0) {
    return null;
  }
  const count = unsentPhotos.length;
  return (
    <ScreenFooter>
      <Button
        icon="refresh"
        label={isUploading ? t('offers.photos.sending', { count }) : t('offers.photos.retry', { count })}
        isLoading={isUploading}
        onPress={() => uploadPhotos(offerId)}
      />
      {!isUploading && (
        <Button variant="neutral" label={t('offers.photos.skip')} onPress={() => unsentPhotos.forEach(removePhoto)} />
      )}
    </ScreenFooter>
  );
}
