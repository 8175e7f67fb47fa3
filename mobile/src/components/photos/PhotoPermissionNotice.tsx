import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../services/photoPicker';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';

export function PhotoPermissionNotice({ isDenied }: { isDenied: Record<PhotoSource, boolean> }): ReactNode {
  const { t } = useTranslation();
  if (!isDenied.camera && !isDenied.photoLibrary) {
    return null;
  }
  const deniedSource = isDenied.camera ? 'camera' : 'photoLibrary';
  const messageKey = isDenied.camera && isDenied.photoLibrary ? 'both' : deniedSource;
  return (
    <Notice icon="lock-closed" tone="neutral" message={t(`photos.denied.${messageKey}`)}>
      <OpenSettingsButton variant="surface" isCompact />
    </Notice>
  );
}
