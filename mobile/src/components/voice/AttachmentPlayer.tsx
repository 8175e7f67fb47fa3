import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from './PlayerRow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useIsKeyMissing, useSourceNote } from '../../hooks/voiceNotes';
import type { VoicePlayer } from '../../services/voice/player';
import type { VoiceAttachment } from '../../types/api';
import { formatDuration } from '../../utils/duration';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { Notice } from '../ui/Notice';

/** Plays an uploaded recording, if this phone has its key. */
export function AttachmentPlayer({
  player,
  attachment,
}: {
  player: VoicePlayer;
  attachment: VoiceAttachment;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const sourceNote = useSourceNote(attachment);
  const isKeyMissing = useIsKeyMissing(attachment);
  if (isKeyMissing) {
    return (
      <Notice
        icon="lock-closed"
        tone="neutral"
        title={t('voiceNotes.unreadableTitle')}
        message={t('voiceNotes.unreadableMessage', { duration: formatDuration(attachment.durationSec) })}
      />
    );
  }
  return (
    <PlayerRow
      player={player}
      track={attachment}
      waveform={sourceNote?.waveform ?? []}
      time={formatDayAndTime(toPhoneTimestamp(attachment.createdAt))}
    />
  );
}
