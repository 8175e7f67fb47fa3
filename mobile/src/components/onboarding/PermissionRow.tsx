import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Button } from '../ui/Button';
import { ControlRow } from '../ui/ControlRow';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Pill } from '../ui/Pill';

const ICONS = { location: 'location', microphone: 'mic', notifications: 'notifications' } as const;

export function PermissionRow({ name }: { name: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
  return (
    <ControlRow
      icon={ICONS[name]}
      title={t(`onboarding.permissions.${name}.title`)}
      subtitle={t(`onboarding.permissions.${name}.${status === 'denied' ? 'denied' : 'purpose'}`)}
    >
      {status === 'granted' && <Pill icon="checkmark" tone="success" label={t('onboarding.allowed')} />}
      {status === 'denied' && <OpenSettingsButton variant="neutral" isCompact />}
      {status === 'undetermined' && (
        <Button variant="secondary" isCompact label={t('onboarding.allow')} onPress={requestPermission} />
      )}
    </ControlRow>
  );
}
