import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataExportRow } from '../components/settings/DataExportRow';
import { Button } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { Footnote } from '../components/ui/Footnote';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { useAccountActions } from '../hooks/accountActions';
import { useIsSharing } from '../hooks/useSharing';
import { useToast } from '../hooks/useToast';

const DELETED_ITEMS = [
  { name: 'reports', icon: 'document-text' },
  { name: 'statements', icon: 'people' },
  { name: 'phone', icon: 'phone-portrait' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { deleteAccount } = useAccountActions();
  const isExporting = useIsSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('settings.deletion.title')} />
      <ScrollContent>
        <Notice icon="warning" tone="danger" message={t('settings.deletion.warning')} />
        <Section label={t('settings.deletion.itemsSection')}>
          <RowGroup>
            {DELETED_ITEMS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`settings.deletion.items.${name}.title`)}
                subtitle={t(`settings.deletion.items.${name}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section label={t('settings.deletion.exportSection')}>
          <RowGroup>
            <DataExportRow />
          </RowGroup>
          <Footnote>{t('settings.deletion.exportNote')}</Footnote>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('settings.deletion.action')}
          isDisabled={isExporting}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          onConfirm={() => deleteAccount().then(() => showSuccess(t('settings.deletion.done')))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
