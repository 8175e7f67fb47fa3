import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '../../hooks/accountActions';
import { ShareRow } from '../ui/ShareRow';

export function DataExportRow(): ReactNode {
  const { t } = useTranslation();
  const { shareAccountData } = useAccountActions();
  return (
    <ShareRow
      icon="download"
      title={t('settings.dataExport.title')}
      subtitle={t('settings.dataExport.subtitle')}
      onShare={shareAccountData}
    />
  );
}
