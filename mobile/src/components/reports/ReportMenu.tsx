import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { deleteReport } from '../../services/reportDeletion';
import type { Report } from '../../types/api';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function ReportMenu({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { showSuccess } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  async function confirmDeletion(): Promise<void> {
    await deleteReport(account, report.id);
    showSuccess(t('report.deleted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={report.caseNumber}
          onClose={() => setOpenSheet(null)}
          items={[
            {
              icon: 'shield-checkmark',
              title: t('report.sharedView'),
              onPress: () => navigation.navigate('SharedView', { reportId: report.id }),
            },
            { icon: 'trash', tone: 'danger', title: t('report.delete'), onPress: () => setOpenSheet('delete') },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('report.deleteTitle')}
          message={t('report.deleteMessage')}
          confirmLabel={t('report.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
