import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from './PlayerRow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { VoicePlayer } from '../../services/voice/player';
import type { VoiceNote } from '../../stores/voiceNotes';
import { Notice } from '../ui/Notice';

/** Plays a local note. */
export function NotePlayer({ player, note }: { player: VoicePlayer; note: VoiceNote }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const { id, audio, durationSec, waveform, createdAt } = note;
  if (!audio) {
    return <Notice icon="volume-mute" tone="neutral" message={t('voiceNotes.audioMissing')} />;
  }
  return (
    <PlayerRow
      player={player}
      track={{ id, audio, durationSec }}
      waveform={waveform}
      time={formatDayAndTime(createdAt)}
    />
  );
}
