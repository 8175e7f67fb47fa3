import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';

export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="notifications-off"
      tone="warning"
      title={t('notifications.permissionTitle')}
      message={t('notifications.permissionMessage')}
    >
      {status === 'denied' ? (
        <OpenSettingsButton isCompact variant="surface" />
      ) : (
        <Button isCompact variant="surface" label={t('notifications.allow')} onPress={requestPermission} />
      )}
    </Notice>
  );
}
