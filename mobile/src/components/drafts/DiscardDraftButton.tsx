import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardDraft } from '../../hooks/drafts';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** Discards the draft after a confirmation, and closes the screen. */
export function DiscardDraftButton({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const discardDraft = useDiscardDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    await discardDraft(draftId);
    showSuccess(t('drafts.discarded'));
    navigation.goBack();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash"
          tone="danger"
          title={t('drafts.discard')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('drafts.confirmDiscard')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
