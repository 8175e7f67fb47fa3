import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '../../hooks/accountActions';
import { useDrafts } from '../../hooks/drafts';
import { useMediaUploads } from '../../hooks/mediaUploads';
import { useIsSharing } from '../../hooks/useSharing';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { signOut, signOutOtherDevices } = useAccountActions();
  const drafts = useDrafts();
  const mediaUploads = useMediaUploads();
  // A download that ended after sign-out would leave the account's data in the cache.
  const isExporting = useIsSharing();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutOthers' | null>(null);
  const unsentReportCount = new Set([...drafts, ...mediaUploads].map(({ id, reportId }) => reportId ?? id)).size;

  return (
    <Section label={t('settings.accountSection')}>
      <RowGroup>
        <ListRow
          icon="log-out"
          title={t('settings.signOut.action')}
          isDisabled={isExporting}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="phone-portrait"
          title={t('settings.signOutOthers.action')}
          trailing={null}
          onPress={() => setOpenSheet('signOutOthers')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={
            unsentReportCount > 0
              ? t('settings.signOut.unsentWarning', { count: unsentReportCount })
              : t('settings.signOut.message')
          }
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={signOut}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'signOutOthers' && (
        <ConfirmSheet
          title={t('settings.signOutOthers.title')}
          message={t('settings.signOutOthers.message')}
          confirmLabel={t('settings.signOutOthers.confirm')}
          onConfirm={() => signOutOtherDevices().then(() => showSuccess(t('settings.signOutOthers.done')))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
