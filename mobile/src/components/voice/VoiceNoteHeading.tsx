import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useVoiceNoteStatus, type VoiceNoteStatus } from '../../hooks/voiceAttaching';
import type { VoiceNote } from '../../stores/voiceNotes';
import { Pill, type PillProps } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

const STATUS_PILLS: Record<VoiceNoteStatus, Omit<PillProps, 'label'>> = {
  local: { icon: 'lock-closed', tone: 'success' },
  in_draft: { icon: 'create', tone: 'neutral' },
  queued: { icon: 'cloud-upload', tone: 'warning' },
  attached: { icon: 'attach', tone: 'primary' },
  transcript_only: { icon: 'document-text', tone: 'neutral' },
};

export function VoiceNoteHeading({ note }: { note: VoiceNote }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const status = useVoiceNoteStatus(note);
  return (
    <WrapRow justify="space-between">
      <Text role="heading" variant="button">
        {formatDayAndTime(note.createdAt)}
      </Text>
      <Pill {...STATUS_PILLS[status]} label={t(`voiceNotes.statuses.${status}`)} />
    </WrapRow>
  );
}
