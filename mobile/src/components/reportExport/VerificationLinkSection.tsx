import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVerificationLinkActions } from '../../hooks/reportExport';
import { useToast } from '../../hooks/useToast';
import type { Report } from '../../types/api';
import type { ExportOptions } from '../../types/reportExport';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

export function VerificationLinkSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { setValue } = useFormContext<ExportOptions>();
  const { copyLink, revokeLink } = useVerificationLinkActions(report.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const copy = useMutation({
    mutationFn: copyLink,
    onSuccess: () => showSuccess(t('reportExport.link.copied')),
    onError: showError,
  });
  const isActive = report.hasVerificationLink;

  async function handleRevoke(): Promise<void> {
    await revokeLink();
    // Otherwise the next PDF would create a new link.
    setValue('sections.verificationLink', false);
    showSuccess(t('reportExport.link.revoked'));
  }

  return (
    <Section label={t('reportExport.link.section')}>
      <Card>
        {isActive && (
          <WrapRow>
            <Pill icon="checkmark-circle" tone="success" label={t('reportExport.link.active')} />
          </WrapRow>
        )}
        <Text variant="caption" color="textSecondary">
          {t('reportExport.link.explanation')}
        </Text>
        <WrapRow>
          <Button
            isCompact
            variant="secondary"
            icon={isActive ? 'copy-outline' : 'add'}
            label={isActive ? t('reportExport.link.copy') : t('reportExport.link.create')}
            isLoading={copy.isPending}
            onPress={copy.mutate}
          />
          {isActive && (
            <Button
              isCompact
              variant="neutral"
              label={t('reportExport.link.revoke')}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </WrapRow>
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('reportExport.link.revokeTitle')}
          message={t('reportExport.link.revokeMessage')}
          confirmLabel={t('reportExport.link.revokeConfirm')}
          onConfirm={handleRevoke}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
