import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadiusStepper } from './RadiusStepper';
import { useOptimisticUser, useUpdateUser } from '../../hooks/user';
import { useToast } from '../../hooks/useToast';
import type { User, UserUpdate } from '../../types/api';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { ControlRow } from '../ui/ControlRow';
import { Footnote } from '../ui/Footnote';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ToggleRow } from '../ui/ToggleRow';

export function AlertSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { mutateAsync } = useUpdateUser();
  const { pushEnabled, notifyMatches, notifyAppeals, appealRadiusKm } = useOptimisticUser(user);

  function saveUpdate(update: UserUpdate): void {
    mutateAsync(update).catch(showError);
  }

  return (
    <Section label={t('settings.alerts.section')}>
      {pushEnabled && <NotificationPermissionBanner />}
      <RowGroup>
        <ToggleRow
          icon="notifications"
          title={t('settings.alerts.all')}
          value={pushEnabled}
          onChange={(value) => saveUpdate({ pushEnabled: value })}
        />
        <ToggleRow
          icon="link"
          title={t('settings.alerts.matches')}
          value={notifyMatches}
          isDisabled={!pushEnabled}
          onChange={(value) => saveUpdate({ notifyMatches: value })}
        />
        <ToggleRow
          icon="megaphone"
          title={t('settings.alerts.appeals')}
          value={notifyAppeals}
          isDisabled={!pushEnabled}
          onChange={(value) => saveUpdate({ notifyAppeals: value })}
        />
        <ControlRow icon="radio" title={t('settings.alerts.radius')}>
          <RadiusStepper
            radiusKm={appealRadiusKm}
            isDisabled={!pushEnabled || !notifyAppeals}
            onChange={(value) => saveUpdate({ appealRadiusKm: value })}
          />
        </ControlRow>
      </RowGroup>
      <Footnote>{t('settings.alerts.delayNote')}</Footnote>
    </Section>
  );
}
