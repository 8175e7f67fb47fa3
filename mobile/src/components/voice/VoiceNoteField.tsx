import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentPlayer } from './AttachmentPlayer';
import { NotePlayer } from './NotePlayer';
import { VoiceNotePickerSheet } from './VoiceNotePickerSheet';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useVoicePlayer } from '../../hooks/useVoicePlayer';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import { MAX_VOICE_NOTES_PER_REPORT } from '../../stores/voiceNotes';
import { spacing } from '../../styles/layout';
import type { VoiceAttachment } from '../../types/api';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

interface VoiceNoteFieldProps {
  noteIds: readonly string[];
  /** The recordings that an edited report already has on the server. */
  attachments?: readonly VoiceAttachment[];
  onNoteIdsChange(noteIds: string[]): void;
  onRemoveAttachment?(attachment: VoiceAttachment): void;
}

/** The voice notes of a report form, as rows of the surrounding card. */
export function VoiceNoteField({
  noteIds,
  attachments = [],
  onNoteIdsChange,
  onRemoveAttachment,
}: VoiceNoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const player = useVoicePlayer();
  const notes = useVoiceNotes();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // `noteIds` can name notes that have since been deleted.
  const selectedNotes = noteIds.flatMap((noteId) => notes.filter(({ id }) => id === noteId));
  const selectedIds = selectedNotes.map(({ id }) => id);
  const availableNotes = notes.filter((note) => note.audio && !note.attachedReportId && !noteIds.includes(note.id));
  const recordingCount = attachments.length + selectedNotes.length;

  return (
    <>
      {attachments.map((attachment) => (
        <RemovableRow
          key={attachment.id}
          timestamp={toPhoneTimestamp(attachment.createdAt)}
          onRemove={() => onRemoveAttachment?.(attachment)}
        >
          <AttachmentPlayer player={player} attachment={attachment} />
        </RemovableRow>
      ))}
      {selectedNotes.map((note) => (
        <RemovableRow
          key={note.id}
          timestamp={note.createdAt}
          onRemove={() => onNoteIdsChange(selectedIds.filter((id) => id !== note.id))}
        >
          <NotePlayer player={player} note={note} />
        </RemovableRow>
      ))}
      {recordingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('voiceNotes.uploadNotice')}
          {recordingCount >= MAX_VOICE_NOTES_PER_REPORT && ` ${t('errors.voice_limit_reached')}`}
        </Text>
      )}
      {availableNotes.length > 0 && recordingCount < MAX_VOICE_NOTES_PER_REPORT && (
        <WrapRow>
          <Button
            isCompact
            variant="neutral"
            icon="attach"
            label={t('voiceNotes.attachNote')}
            onPress={() => setIsPickerOpen(true)}
          />
        </WrapRow>
      )}
      {isPickerOpen && (
        <VoiceNotePickerSheet
          notes={availableNotes}
          onSelect={(noteId) => onNoteIdsChange([...selectedIds, noteId])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface RemovableRowProps {
  timestamp: string;
  children: ReactNode;
  onRemove(): void;
}

function RemovableRow({ timestamp, children, onRemove }: RemovableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.player}>{children}</View>
      <IconButton
        icon="close"
        label={t('voiceNotes.remove', { time: formatDayAndTime(timestamp) })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  player: { flex: 1 },
});
