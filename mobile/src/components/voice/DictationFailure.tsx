import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import type { FailedPhaseName } from '../../services/voice/dictation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { ScrollContent } from '../ui/ScrollContent';

interface DictationFailureProps {
  phaseName: FailedPhaseName;
  onRetry(): void;
  onTypeInstead(): void;
}

export function DictationFailure({ phaseName, onRetry, onTypeInstead }: DictationFailureProps): ReactNode {
  const { t } = useTranslation();
  const { status } = usePermission('microphone');
  if (phaseName === 'permission_denied' && status === 'granted') {
    return (
      <ScrollContent>
        <EmptyState icon="mic" title={t('dictate.grantedTitle')} message={t('dictate.prompt')}>
          <Button icon="mic" label={t('dictate.startRecording')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    );
  }
  const canRetry = phaseName !== 'permission_denied' || status === 'undetermined';
  return (
    <ScrollContent>
      <EmptyState
        icon="mic-off"
        tone="neutral"
        title={t(`dictate.failures.${phaseName}.title`)}
        message={t(`dictate.failures.${phaseName}.message`)}
      >
        {canRetry && <Button icon="mic" label={t('common.tryAgain')} onPress={onRetry} />}
        {phaseName === 'permission_denied' && <OpenSettingsButton variant={canRetry ? 'secondary' : 'primary'} />}
        <Button variant="plain" label={t('dictate.typeInstead')} onPress={onTypeInstead} />
      </EmptyState>
    </ScrollContent>
  );
}
