import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { useVoiceNoteStatus } from '../../hooks/voiceAttaching';
import { useDeleteVoiceNote } from '../../hooks/voiceNotes';
import type { VoiceNote } from '../../stores/voiceNotes';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

export function DeleteVoiceNoteButton({ note, onDeleted }: { note: VoiceNote; onDeleted?(): void }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const deleteVoiceNote = useDeleteVoiceNote();
  const status = useVoiceNoteStatus(note);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    await deleteVoiceNote(note.id);
    showSuccess(t('voiceNotes.deleted'));
    onDeleted?.();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('voiceNotes.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('voiceNotes.deleteTitle')}
          message={t(`voiceNotes.deleteMessages.${status}`)}
          confirmLabel={t('voiceNotes.deleteConfirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
