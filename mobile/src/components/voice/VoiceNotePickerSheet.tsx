import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { VoiceNote } from '../../stores/voiceNotes';
import { formatDuration } from '../../utils/duration';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface VoiceNotePickerSheetProps {
  notes: readonly VoiceNote[];
  onSelect(noteId: string): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}

export function VoiceNotePickerSheet({ notes, onSelect, onClose }: VoiceNotePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();

  function selectNote(noteId: string): void {
    onClose();
    onSelect(noteId);
  }

  return (
    <Sheet title={t('voiceNotes.chooseNote')} onClose={onClose}>
      <View>
        {notes.map((note) => (
          <ListRow
            key={note.id}
            icon="mic"
            title={`${formatDayAndTime(note.createdAt)} · ${formatDuration(note.durationSec)}`}
            subtitle={note.transcript || t('voiceNotes.noTranscript')}
            subtitleLineCount={2}
            trailing={<Icon name="add" size={22} />}
            onPress={() => selectNote(note.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
