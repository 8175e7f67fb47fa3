import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseAppeal } from '../../hooks/appeals';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../styles/layout';
import type { Report } from '../../types/api';
import { countDaysUntil } from '../../utils/timestamps';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

/** The state of the appeal of the user's own report. An open one can be closed. */
export function AppealStatusRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const closeAppeal = useCloseAppeal();
  const [isConfirming, setIsConfirming] = useState(false);

  if (report.appealClosesAt === null) {
    const hint = countDaysUntil(report.editableUntil) > 0 ? t('appeals.status.noneMessage') : undefined;
    return <ListRow icon="megaphone" tone="neutral" title={t('appeals.status.noneTitle')} subtitle={hint} />;
  }
  if (report.appealStatus === 'closed') {
    return (
      <ListRow
        icon="megaphone"
        tone="neutral"
        title={t('appeals.status.closedTitle')}
        subtitle={t('appeals.status.closedMessage')}
      />
    );
  }
  return (
    <View style={styles.openAppeal}>
      <ListRow
        icon="megaphone"
        title={t('appeals.status.daysLeft', { count: countDaysUntil(report.appealClosesAt) })}
        subtitle={t('appeals.status.openMessage')}
      />
      <Button isCompact variant="neutral" label={t('appeals.close')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('appeals.closeTitle')}
          message={t('appeals.closeMessage')}
          confirmLabel={t('appeals.closeConfirm')}
          onConfirm={() => closeAppeal(report.id).then(() => showSuccess(t('appeals.closed')))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  openAppeal: { paddingBottom: spacing.md },
});
